import { uuid } from '../../support/stored';
import { createDevice, pass } from '../../support/syncDevice';
import { at, jpeg, scenario, START, tombstone } from '../../support/syncRecords';
import { createSyncServer } from '../../support/syncServer';

const OTHER = 'bob@example.com';
let server, phone, app, deal;

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  server = createSyncServer();
  phone = await createDevice(server);
  app = phone.app;
  deal = scenario();
  await phone.save(deal);
  await phone.signIn();
  phone.service.sync.mockClear();
});
afterEach(() => jest.clearAllTimers());

async function tokenInUse() {
  await phone.pull();
  return phone.service.sync.mock.lastCall[0];
}

test('the token is in the secure store and in no record', async () => {
  const token = await tokenInUse();
  expect([...app.keychain.values()].join()).toContain(token);
  expect((await app.storage.multiGet(await app.storage.getAllKeys())).join()).not.toContain(token);
  expect(JSON.stringify(phone.read((state) => state))).not.toContain(token);
});

test('a token left in the keychain by an earlier install is dropped unused', async () => {
  await app.storage.clear();
  await phone.restart();
  await phone.run(app.settings.update({ syncEnabled: true }));
  await pass();
  expect(app.keychain.size).toBe(0);
  expect(phone.service.sync).not.toHaveBeenCalled();
});

test('records restored to a phone without the token ask for a sign-in', async () => {
  app.keychain.clear();
  await phone.restart();
  expect(await phone.pull()).toBe('unauthorized');
});

test('a 401 deletes nothing and is not retried, and the queue goes out after a sign-in', async () => {
  await server.direct.signOut(await tokenInUse());
  await phone.rename(deal.id, 'Waiting');
  await pass(3_600_000);
  expect(phone.service.sync).toHaveBeenCalledTimes(2);
  expect(phone.problem()).toBe('unauthorized');
  await phone.signIn();
  expect(await server.records()).toMatchObject([{ name: 'Waiting' }]);
});

test('signing out revokes the token and keeps the deals', async () => {
  const token = await tokenInUse();
  await phone.run(app.signOut());
  await expect(server.direct.signOut(token)).rejects.toMatchObject({ kind: 'unauthorized' });
  expect([app.keychain.size, phone.deals()]).toEqual([0, [deal]]);
});

test('another account gets the deals and photos, and no deletions', async () => {
  await phone.run(app.attachPhoto(deal.id, jpeg()));
  await pass();
  await phone.run(app.signOut());
  await phone.save(tombstone(uuid(1), at(1)));
  await phone.signIn(OTHER);
  expect(await server.records(OTHER)).toMatchObject([{ id: deal.id }]);
  expect(await server.photo(phone.photos()[0].id, OTHER)).toEqual(jpeg());
});

test("a late reply from the last account doesn't land", async () => {
  await server.put([scenario({ name: 'Private' })]);
  const release = phone.holdReply();
  void phone.pull();
  await pass();
  await phone.signIn(OTHER);
  const records = phone.read((state) => state.records);
  release();
  await pass();
  expect(phone.read((state) => state.records)).toBe(records);
  expect(await server.records(OTHER)).toEqual([deal]);
});

test("an upload to the last account doesn't count for the new one", async () => {
  const release = phone.holdReply('uploadPhoto');
  await phone.run(app.attachPhoto(deal.id, jpeg()));
  await pass();
  phone.service.uploadPhoto.mockRejectedValue({ kind: 'unreachable' });
  await phone.signIn(OTHER);
  release();
  await pass();
  expect(phone.photos()).toMatchObject([{ uploadState: 'pending' }]);
});
