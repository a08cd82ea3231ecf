import { fileFolder } from '@/shared/lib/storage/fileFolder';
import type { SyncService } from '@/shared/lib/sync/syncService';

import { showCode } from './CodeStrip';
import { createMemorySyncService } from './memorySyncService';
import { readSwitches, type Switches } from '../panel/switches';

const folder = fileFolder('dev-sync');
const FILE = 'snapshot.json';

let mode: Switches['sync'];
let started: Promise<SyncService> | undefined;

/** A reload would empty the stand-in and sign the app out, so it carries on from a snapshot. */
async function start(): Promise<SyncService> {
  const bytes = await folder.read(FILE);
  const saved = bytes && new TextDecoder().decode(bytes);
  const server = createMemorySyncService({
    startFrom: saved ? JSON.parse(saved) : undefined,
    getSwitches: () => ({ [mode]: true }),
    onCode: (_email, code) => showCode(code),
  });

  async function save<T>(answer: T) {
    const text = JSON.stringify(server.snapshot());
    await folder.write(FILE, new TextEncoder().encode(text));
    return answer;
  }

  return {
    ...server,
    redeemCode: (...args) => server.redeemCode(...args).then(save),
    signOut: (...args) => server.signOut(...args).then(save),
    deleteAccount: (...args) => server.deleteAccount(...args).then(save),
    sync: (token, request) =>
      request.changes.length > 0
        ? server.sync(token, request).then(save)
        : server.sync(token, request),
  };
}

/** The in-memory stand-in, set as the development panel's switch says. */
export async function loadLocalSync() {
  mode = (await readSwitches()).sync;
  return (started ??= start());
}
