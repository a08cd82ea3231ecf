import type { LocationObject } from 'expo-location';

import { afterRestart, isOpen, withFixes } from '@/shared/domain/trips/recording';

import { recorder } from './recorder';
import { stopFixes, toFix } from '../device/location';

let justStarted = true;

/** The location task's work for one batch. */
export async function recordLocations(locations: LocationObject[]): Promise<void> {
  // The system can bring the task back days after a kill, without ever showing the app.
  const restart = justStarted && recorder.apply(afterRestart);
  justStarted = false;
  const [, recording] = await Promise.all([
    restart,
    recorder.apply(withFixes(locations.map(toFix))),
  ]);
  if (!isOpen(recording)) await stopFixes();
}
