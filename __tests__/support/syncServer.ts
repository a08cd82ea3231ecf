import { mapValues } from '@/shared/domain/objects';

import { createMemorySyncService } from '../../dev/sync/memorySyncService';

export const EMAIL = 'ada@example.com';

/** The in-memory server, with a way to look into an account and to change it from outside. */
export function createSyncServer(now = () => Date.now()) {
  const codes = {};
  const switches = {};
  const direct = createMemorySyncService({
    now,
    getSwitches: () => switches,
    onCode: (email, code) => (codes[email] = code),
  });
  const tokens = {};

  async function openSession(email) {
    await direct.requestCode(email);
    return direct.redeemCode(email, codes[email]);
  }
  const tokenOf = async (email = EMAIL) => (tokens[email] ??= (await openSession(email)).token);
  const put = async (changes, email) =>
    direct.sync(await tokenOf(email), { cursor: null, changes });

  return {
    direct,
    codes,
    switches,
    openSession,
    put,
    /** The same service, with each call a mock function. */
    spied: () => mapValues(direct, (call) => jest.fn(call)),
    records: async (email) => (await put([], email)).records,
    putPhoto: async (address, bytes) => direct.uploadPhoto(await tokenOf(), address, bytes),
    photo: async (id, email) => direct.downloadPhoto(await tokenOf(email), id),
  };
}
