import { AsyncLocalStorage, AsyncResource } from 'node:async_hooks';

import fc from 'fast-check';

import { uuid } from '../../support/stored';
import { createDevice, pass } from '../../support/syncDevice';
import { jpeg, scenario, START } from '../../support/syncRecords';
import { createSyncServer } from '../../support/syncServer';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const STEPS = 250;
const LATENCY_MS = 1500;
const SKEWS_MS = [0, 40_000, -40_000, 3_600_000, -3_600_000, 4e10, -4e10];

const stampOf = ({ updatedAt }) => Date.parse(updatedAt);
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** Code that a device starts sees that device's clock, and leaves its timers with that device. */
function splitClocks() {
  jest.useFakeTimers({ now: START });
  const current = new AsyncLocalStorage();
  const setTimer = setTimeout;
  jest.spyOn(Date, 'now').mockImplementation(() => jest.now() + (current.getStore()?.skew ?? 0));
  jest.spyOn(global, 'setTimeout').mockImplementation((callback, ms) => {
    const timer = setTimer(AsyncResource.bind(callback), ms);
    current.getStore()?.timers.push(timer);
    return timer;
  });
  return (device, action) => current.run(device, action);
}

afterEach(() => {
  Date.now.mockRestore();
  setTimeout.mockRestore();
  jest.clearAllTimers();
});

function makeUnreliable(device, server, below, accepted) {
  const travel = () => new Promise((resolve) => setTimeout(resolve, below(LATENCY_MS)));
  const isLost = () => device.offline || (device.lossy && below(6) === 0);
  for (const name of ['sync', 'uploadPhoto', 'downloadPhoto']) {
    device.service[name].mockImplementation(async (token, request, bytes) => {
      await travel();
      if (isLost()) throw { kind: 'unreachable' };
      const reply = await server.direct[name](token, request, bytes);
      for (const change of request.changes ?? []) {
        if (!reply.rejected.some(({ id }) => id === change.id)) accepted.push(change);
      }
      await travel();
      if (isLost()) throw { kind: 'unreachable' };
      return reply;
    });
  }
}

async function simulate(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_000 });
  const below = (limit) => numbers.pop() % limit;
  const pick = (list) => list[below(list.length)];
  const on = splitClocks();
  const server = createSyncServer(() => jest.now());
  const log = { made: [], accepted: [], photos: new Map() };
  const devices = [];
  while (devices.length < 3) {
    const device = await createDevice(server);
    await device.signIn();
    Object.assign(device, { skew: pick(SKEWS_MS), timers: [], lossy: true });
    makeUnreliable(device, server, below, log.accepted);
    await on(device, device.restart);
    devices.push(device);
  }

  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const { app, run } = device;
    const deal = pick(device.deals().slice(0, 5));
    const note = (id) => log.made.push({ ...device.saved(id).record, madeAt: jest.now() });

    async function create() {
      const id = uuid(step);
      const stamp = device.read(app.nextStamp, id);
      await device.save(scenario({ id, name: `New ${step}`, createdAt: stamp, updatedAt: stamp }));
      note(id);
    }
    async function edit() {
      await device.rename(deal.id, `Edit ${step}`);
      note(deal.id);
    }
    function remove() {
      run(app.deleteScenarios([deal.id]));
      note(deal.id);
    }
    async function addPhoto() {
      const bytes = jpeg(8, step);
      await run(app.attachPhoto(deal.id, bytes));
      log.photos.set(device.saved(deal.id).record.photoIds.at(-1), { dealId: deal.id, bytes });
    }
    async function removePhoto() {
      const [id] = deal.photoIds;
      log.photos.delete(id);
      if (id) await run(app.removePhoto(deal.id, id));
    }
    function restart() {
      device.timers.splice(0).forEach(clearTimeout);
      return device.restart();
    }
    const toggleSignal = () => app.reportNetwork(!(device.offline = !device.offline));
    const setClock = () => (device.skew = pick(SKEWS_MS));
    const pull = () => void device.pull();

    const onDeal = deal ? [edit, edit, edit, edit, remove, addPhoto, addPhoto, removePhoto] : [];
    await on(device, pick([create, restart, toggleSignal, setClock, pull, ...onDeal]));
    await pass(below(1500));
  }

  for (const device of devices) Object.assign(device, { offline: false, lossy: false });
  // Once for all to send, and once for all to hear.
  for (const device of [...devices, ...devices]) {
    void on(device, device.pull);
    await pass(120_000);
  }
  return { devices, log, final: byId(await server.records()) };
}

test.each(SEEDS)('three devices end up equal and lose no winning change: seed %i', async (seed) => {
  const { devices, log, final } = await simulate(seed);

  for (const device of devices) {
    const table = Object.values(device.read(device.app.scenarios.selectTable));
    expect(byId(table.map(({ record }) => record))).toEqual(final);
    expect([device.problem(), device.waiting()]).toEqual([undefined, 0]);
  }

  // A change loses only to a later one. One from a fast clock counts from when it was really made.
  for (const change of log.made) {
    const stamp = Math.min(stampOf(change), change.madeAt - LATENCY_MS);
    expect(stampOf(final[change.id])).toBeGreaterThanOrEqual(stamp);
  }

  for (const { id, name, updatedAt, photoIds = [] } of Object.values(final)) {
    const [winner] = log.accepted
      .filter((change) => change.id === id)
      .sort((a, b) => stampOf(b) - stampOf(a) || !!b.deletedAt - !!a.deletedAt);
    expect([name, updatedAt]).toEqual([winner.name, winner.updatedAt]);

    const kept = [...log.photos].filter(([, { dealId }]) => dealId === id);
    expect(new Set(photoIds)).toEqual(new Set(kept.map(([photoId]) => photoId)));
    // Deleting a deal also deletes photos that had never left the device.
    if (log.made.some((change) => change.id === id && change.deletedAt)) continue;
    for (const [photoId, { bytes }] of kept) {
      for (const { app, run } of devices) expect(await run(app.readPhoto(photoId))).toEqual(bytes);
    }
  }
});
