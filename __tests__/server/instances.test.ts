import { randomUUID } from 'node:crypto';

import { signIn, startBackend, until } from './harness';
import { migrateDatabase } from '../../server/db/migrate';
import journal from '../../server/migrations/meta/_journal.json';
import { scenario, scenarios } from '../support/syncRecords';
import { createTestDatabase } from '../support/testDatabase';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend?.close());

const health = async ({ url }) => (await fetch(`${url}/health`)).status;
const recovered = (instance) => until(async () => (await health(instance)) === 200);

it('migrates once when several instances start together', async () => {
  const database = await createTestDatabase();
  try {
    await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(database.url)));
    const applied = await database.query('select * from drizzle.__drizzle_migrations');
    expect(applied).toHaveLength(journal.entries.length);
  } finally {
    await database.drop();
  }
});

it('skips no record and loses no photo while two instances take writes at once', async () => {
  const services = [backend.service, (await backend.addInstance()).service];
  const reader = await signIn(backend);
  const shared = scenario();
  const [ids, photoIds, seen] = [[shared.id], [], new Map()];

  async function write(service) {
    for (let round = 0, cursor = null; round < 20; round++) {
      const [deals, photoId] = [scenarios(1 + (round % 4)), randomUUID()];
      const changes = [...deals, { ...shared, photoIds: [photoId] }];
      ({ cursor } = await service.sync(reader.token, { cursor, changes }));
      ids.push(...deals.map(({ id }) => id));
      photoIds.push(photoId);
    }
  }
  async function read(service) {
    const { records, more } = await reader.sync([], service);
    for (const record of records) seen.set(record.id, record);
    if (more) await read(service);
  }

  let isWriting = true;
  const writers = Promise.all([...services, ...services, ...services].map(write)).finally(() => {
    isWriting = false;
  });
  for (let turn = 0; isWriting; turn++) await read(services[turn % 2]);
  await writers;
  await read(services[0]);

  expect([...seen.keys()].sort()).toEqual(ids.sort());
  expect(seen.get(shared.id).photoIds.sort()).toEqual(photoIds.sort());
});

it('answers 503 while the database is away, and recovers by itself', async () => {
  const phone = await signIn(backend);
  await backend.database.allowConnections(false);
  await backend.database.dropConnections();
  await until(async () => (await health(backend)) === 503);
  for (const call of [() => phone.sync(), () => backend.service.redeemCode(phone.email, '1')]) {
    await expect(call()).rejects.toMatchObject({ kind: 'server', code: 'database_unavailable' });
  }

  await backend.database.allowConnections(true);
  await recovered(backend);
  expect((await phone.sync([scenario()])).records).toHaveLength(1);
});

it('gets its only connection back after losing it in the middle of a write', async () => {
  const instance = await backend.addInstance({ DATABASE_POOL_SIZE: '1' });
  const phone = await signIn(backend);
  const deal = scenario();
  const hold = await backend.holdAccount(phone.accountId);
  const failure = phone.sync([deal], instance.service).catch((error) => error);
  await hold.untilAwaited();
  await backend.database.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  expect(await failure).toMatchObject({ code: 'database_unavailable' });

  await hold.release();
  expect((await phone.sync([deal], instance.service)).records).toEqual([deal]);
});
