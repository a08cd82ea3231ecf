import type { FastifyInstance } from 'fastify';

import { applyBatch } from '@/shared/domain/sync/applyBatch';
import { buildSyncReply, readSyncRequest } from '@/shared/domain/sync/exchange';
import { SYNC_LIMITS } from '@/shared/domain/sync/limits';

import type { Context } from '../context';
import { loadUnseen, saveBatch } from './records';

export async function syncRoutes(app: FastifyInstance, { database, now }: Context) {
  app.post('/sync', { bodyLimit: SYNC_LIMITS.callBytes }, async (request) => {
    const { account } = request.caller;
    const { seen, changes } = readSyncRequest(request.body, account, now());
    const outcome =
      changes.valid.length > 0
        ? await database.transaction((queries) => saveBatch(queries, account.id, changes, now()))
        : applyBatch(changes, [], account);
    const unseen =
      seen < outcome.tally.revision ? await loadUnseen(database.queries, account.id, seen) : [];
    request.isRoutine = changes.valid.length + changes.rejected.length + unseen.length === 0;
    return buildSyncReply(account.id, outcome, unseen, now());
  });
}
