import { recordDrive } from '../../../dev/drive/measure';
import { simulateDrive } from '../../../dev/drive/simulatedDrive';

// The meter's constants were fitted on seeds below 100.
const SEEDS = Array.from({ length: 12 }, (_, n) => 101 + n);

const worst = (options, score) =>
  Math.max(
    ...SEEDS.map((seed) => {
      const { fixes, lengthM } = simulateDrive({ ...options, seed });
      return score(recordDrive(fixes).meter.distanceM, lengthM);
    }),
  );

test.each([
  [2, { route: 'city' }],
  [2, { route: 'motorway' }],
  [2, { route: 'tunnel' }],
  [2, { route: 'winding', origin: { lat: -16.8, lon: 180 } }],
  [2, { route: 'motorway', intervalS: 30 }],
  [3, { route: 'city', intervalS: 5 }],
  [5, { route: 'city', speed: null }],
  [5, { route: 'zigzag', speed: 0 }],
  [5, { route: 'tunnel', speed: -1 }],
])('within %d per cent of the true length: %j', (limit, options) => {
  expect(worst(options, (recordedM, trueM) => Math.abs(recordedM / trueM - 1) * 100)).toBeLessThan(
    limit,
  );
});

test.each([{}, { speedNoise: 1 }, { speed: null }, { speed: 0, wanderS: 1 }])(
  'parked for 10 minutes records under 50 m: %j',
  (options) => {
    expect(worst({ route: 'parked', ...options }, (recordedM) => recordedM)).toBeLessThan(50);
  },
);

test('parking for 10 minutes after a drive adds under 50 m', () => {
  const addedM = SEEDS.map((seed) => {
    const { fixes } = simulateDrive({ route: ['tunnel', 'parked'], seed, speedNoise: 0.5 });
    return recordDrive(fixes).meter.distanceM - recordDrive(fixes.slice(0, -599)).meter.distanceM;
  });
  expect(Math.max(...addedM)).toBeLessThan(50);
});
