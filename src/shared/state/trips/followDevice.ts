import { isOpen, paused, resumed, toTrip, withFixes } from '@/shared/domain/trips/recording';
import type { Trip } from '@/shared/domain/trips/trip';
import { isInBackground } from '@/shared/lib/device/background';
import { locationAccess, startFixes, stopFixes } from '@/shared/lib/device/location';
import { canRecord, type LocationAccess } from '@/shared/lib/device/locationAccess';
import { recorder } from '@/shared/lib/trips/recorder';

import type { AppThunk } from '../store';
import { accessFound, selectAccess, showRecording } from './recordingState';
import { trips } from './trips';

export const checkAccess =
  (options: { ask: boolean }): AppThunk<Promise<LocationAccess>> =>
  async (dispatch) => {
    const access = await locationAccess(options).catch(() => 'failed' as const);
    dispatch(accessFound(access));
    return access;
  };

/** The ended recording stays on the device until the trip is there too. */
const fileTrip =
  (trip: Trip): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, writes }) => {
    const { id } = trip;
    await dispatch(trips.load());
    if (!trips.selectById(getState(), id)) await dispatch(trips.save(id, trip));
    await writes.now(`filing.${id}`, async () => {
      // By the time of a second try, the trip may have been renamed or deleted.
      await storage.write(trips.format, id, trips.selectById(getState(), id));
      await recorder.forget(id);
    });
  };

const fixesLost = (): AppThunk<Promise<void>> => async (dispatch) => {
  await recorder.apply(paused);
  if (canRecord(await dispatch(checkAccess({ ask: false })))) dispatch(accessFound('failed'));
};

/** Starts, pauses or ends location updates to suit the recording and the access last found. */
export const followDevice = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const recording = await recorder.read();
  const access = selectAccess(getState());
  // Should this fail, later fixes are ignored, and a task that has no trip stops itself.
  const stop = () => stopFixes().catch(() => undefined);

  if (!isOpen(recording)) {
    await stop();
    if (recording) await dispatch(fileTrip(toTrip(recording)));
  } else if (!canRecord(access) || (access === 'foreground' && isInBackground())) {
    await recorder.apply(paused);
    await stop();
  } else if (!isInBackground()) {
    await recorder.apply(resumed);
    const onLost = () => dispatch(fixesLost());
    await startFixes({
      reach: access,
      onFix: (fix) => void recorder.apply(withFixes([fix])),
      onLost,
    }).catch(onLost);
  }
  dispatch(showRecording(await recorder.read()));
};
