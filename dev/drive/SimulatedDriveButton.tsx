import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { newRecording, withFixes } from '@/shared/domain/trips/recording';
import { recorder } from '@/shared/lib/trips/recorder';
import { useTask } from '@/shared/lib/useTask';
import { type AppThunk, useAppDispatch, useAppSelector } from '@/shared/state/store';
import {
  selectIsRecording,
  selectRecording,
  showRecording,
} from '@/shared/state/trips/recordingState';
import { stopTrip, tripRecording } from '@/shared/state/trips/tripRecording';
import { Button } from '@/shared/ui/components/Button';

import { simulateDrive } from './simulatedDrive';

const FIXES_A_BATCH = 10;
const BATCH_MS = 100;

/** Records 6 km through a city at a hundred times its pace, dated so that it has just ended. */
const playDrive = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(tripRecording.load());
  const { fixes } = simulateDrive({ route: 'city', seed: Date.now() % 1000, startTime: 0 });
  const recording = newRecording(randomUUID(), Date.now() - fixes.length * 1000);
  const waiting = fixes.map((fix) => ({ ...fix, t: recording.startedAt + fix.t }));
  await recorder.begin(recording);
  dispatch(showRecording(recording));
  router.navigate('/tools/distance', { withAnchor: true });

  while (selectRecording(getState())?.id === recording.id) {
    if (waiting.length === 0) return dispatch(stopTrip());
    await recorder.apply(withFixes(waiting.splice(0, FIXES_A_BATCH)));
    await new Promise((resolve) => setTimeout(resolve, BATCH_MS));
  }
};

export function SimulatedDriveButton() {
  const dispatch = useAppDispatch();
  const recording = useAppSelector(selectIsRecording);
  const [play, busy] = useTask(() => dispatch(playDrive()));
  return (
    <Button
      testID="dev-drive"
      kind="secondary"
      label="Simulate a drive"
      disabled={recording}
      busy={busy}
      onPress={play}
    />
  );
}
