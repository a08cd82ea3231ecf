import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';

import { statusOf } from '@/shared/domain/trips/recording';
import { useT } from '@/shared/lib/i18n/useT';
import { useTask } from '@/shared/lib/useTask';
import { useAppDispatch, useAppSelector } from '@/shared/state/store';
import { selectRecording } from '@/shared/state/trips/recordingState';
import { stopTrip } from '@/shared/state/trips/tripRecording';
import { Button } from '@/shared/ui/components/Button';
import { ResultPanel } from '@/shared/ui/components/ResultPanel';

import { useToolWords } from '../useToolWords';
import type { Cooldown } from './useCooldown';

const TICK_MS = 5000;

/** The trip that is recording, and its Stop button. Only this renders again on each fix. */
export function LiveTrip({ cooldown }: { cooldown?: Cooldown }) {
  const t = useT();
  const words = useToolWords();
  const dispatch = useAppDispatch();
  const recording = useAppSelector(selectRecording);
  const [stop, busy] = useTask(() => {
    cooldown?.begin();
    return dispatch(stopTrip());
  });
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  if (!recording) return null;

  const minutes = Math.floor((now - recording.startedAt) / 60_000);
  return (
    <>
      <ResultPanel
        testID="result-liveDistance"
        label={t(`trips.status.${statusOf(recording, now)}`)}
        value={words.tripDistance(recording.meter.distanceM)}
        aside={{ label: t('trips.time'), value: words.duration(minutes) }}
      />
      <Button
        testID="action-stop"
        kind="danger"
        icon={Square}
        label={t('trips.stop')}
        busy={busy}
        disabled={cooldown?.active}
        onPress={stop}
      />
    </>
  );
}
