import { isLive } from '@/shared/domain/scenario/scenario';
import type { Session } from '@/shared/domain/sync/protocol';
import { forgetSession, readToken, saveSession } from '@/shared/lib/sync/savedSession';

import { NO_PROGRESS, syncAccount, syncProgress } from './account';
import { ensureWritten } from './ensureWritten';
import { queuePhotos } from './photoTransfers';
import { photos, scenarios, selectScenarios } from '../scenarios/scenarios';
import { settings } from '../settings';
import type { AppThunk, RootState } from '../store';

// Load `syncData` before any of these.

/** Whether signing in would hand deals that were kept under one account to another. */
export function selectNeedsConsent(state: RootState, { accountId }: Session): boolean {
  const last = syncAccount.select(state).accountId;
  return last !== undefined && last !== accountId && selectScenarios(state).length > 0;
}

/** Nobody waits for this: a token that the server doesn't hear about expires unused. */
export const revokeToken =
  (token: string): AppThunk =>
  (_dispatch, _getState, { services }) =>
    void services.sync?.signOut(token).catch(() => undefined);

/** Works offline too. The deals and their queue stay on the device. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { accountId } = syncAccount.select(getState());
  await dispatch(syncAccount.update({ signedIn: false }));
  const token = await readToken(accountId).catch(() => undefined);
  await forgetSession();
  if (token) dispatch(revokeToken(token));
};

/** Another account has none of this device's deals, and no deletion made before concerns it. */
const startOver = (): AppThunk<Promise<unknown>> => (dispatch, getState) => {
  const requeued = Object.values(scenarios.selectTable(getState()))
    .filter(({ record, queued }) => queued !== isLive(record))
    .map(({ record }) => [record.id, { record, queued: isLive(record) }]);
  return Promise.all([
    dispatch(syncProgress.update(NO_PROGRESS)),
    dispatch(scenarios.saveMany(Object.fromEntries(requeued))),
    dispatch(queuePhotos(Object.values(photos.selectTable(getState())))),
  ]);
};

/** The account is stored last, so that a sign-in that is cut short leaves the device signed out. */
export const signIn =
  (email: string, session: Session): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { accountId } = session;
    const last = syncAccount.select(getState());
    if (last.signedIn) await dispatch(signOut());
    if (last.accountId !== accountId) await dispatch(startOver());
    await dispatch(ensureWritten());
    await saveSession(session);
    await dispatch(syncAccount.update({ signedIn: true, accountId, email }));
    await dispatch(settings.update({ syncEnabled: true }));
  };

/** Erases what the server holds. The deals stay on the device. */
export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    await services.sync?.deleteAccount(await readToken(syncAccount.select(getState()).accountId));
    await Promise.all([
      dispatch(settings.update({ syncEnabled: false })),
      dispatch(syncAccount.update({ signedIn: false, email: undefined })),
      dispatch(syncProgress.update(NO_PROGRESS)),
      forgetSession(),
    ]);
  };
