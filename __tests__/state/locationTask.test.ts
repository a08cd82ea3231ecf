import { newRecording, withFixes } from '@/shared/domain/trips/recording';

import { recordDrive } from '../../dev/drive/measure';
import { simulateDrive } from '../../dev/drive/simulatedDrive';

jest.mock('expo-location', () => require('../support/phoneLocation').location);
jest.mock('expo-task-manager', () => require('../support/phoneLocation').taskManager);

const { fixes } = simulateDrive({ route: 'motorway', seed: 3 });
const before = fixes.slice(0, 100);
const lastFixAt = before.at(-1).t;
const lengthOf = (part) => recordDrive(part).meter.distanceM;

/** The system starts a killed app's code afresh, for the task alone. */
async function wakeWith(batch) {
  jest.resetModules();
  jest.useFakeTimers({ now: batch[0].t });
  const { gps, resetGps, runTask } = require('../support/phoneLocation');
  const { recorder } = require('@/shared/lib/trips/recorder');
  require('@/shared/lib/trips/locationTask');
  resetGps().task = {};
  await recorder.begin(withFixes(before)(newRecording('trip', fixes[0].t), lastFixAt).recording);
  await runTask(batch);
  return { ...(await recorder.read()), taskRuns: !!gps.task };
}

test('woken within seconds, the task carries the trip on whole', async () => {
  const { meter, taskRuns } = await wakeWith(fixes.slice(100));
  expect(meter).toMatchObject({ distanceM: lengthOf(fixes), hasGap: false });
  expect(taskRuns).toBe(true);
});

test('woken minutes later, it carries on and leaves the gap out', async () => {
  const { meter, taskRuns } = await wakeWith(fixes.slice(400));
  expect(meter.distanceM).toBeCloseTo(lengthOf(before) + lengthOf(fixes.slice(400)));
  expect(meter.hasGap).toBe(true);
  expect(taskRuns).toBe(true);
});

test('woken the next day, it closes the trip at its last point and stops itself', async () => {
  const nextDay = fixes.slice(100).map((fix) => ({ ...fix, t: fix.t + 86_400_000 }));
  expect(await wakeWith(nextDay)).toMatchObject({
    endedAt: lastFixAt,
    meter: { distanceM: lengthOf(before) },
    taskRuns: false,
  });
});
