import type { Fix } from '@/shared/domain/trips/fix';

import { driveAlong, moved, type Place } from './motion';
import { type Random, seededRandom } from './random';
import { type RouteName, ROUTES } from './routes';

export interface DriveOptions {
  /** One route, or several driven one after another. */
  route: RouteName | RouteName[];
  seed: number;
  /** 'measured', or what every fix says: null as in a browser, -1 as on iOS, 0 as on Android. */
  speed?: 'measured' | null | -1 | 0;
  /** Standard deviation, in metres a second. */
  speedNoise?: number;
  /** Standard deviation on each axis, and the accuracy claimed. The seed picks 5 to 15 m. */
  errorM?: number;
  /** How long the error takes to forget its direction. */
  wanderS?: number;
  intervalS?: number;
  origin?: Place;
  startTime?: number;
}

export interface Drive {
  fixes: Fix[];
  /** The true length of the road from the first fix to the last. */
  lengthM: number;
}

/** A Gauss-Markov process: each call gives the error one interval later. */
function wanderingError(random: Random, errorM: number, memory: number): () => number {
  let error = random.normal();
  return () => {
    error = memory * error + Math.sqrt(1 - memory ** 2) * random.normal();
    return error * errorM;
  };
}

/** The fixes that a phone would report on a drive. The same options give the same drive. */
export function simulateDrive(options: DriveOptions): Drive {
  const random = seededRandom(options.seed);
  const {
    speed = 'measured',
    speedNoise = 0.3,
    errorM = random.between(5, 15),
    wanderS = 30,
    intervalS = 1,
    origin = { lat: 45.52, lon: -122.68 },
    startTime = Date.UTC(2026, 0, 15, 9),
  } = options;

  const route = [options.route].flat().flatMap((name) => ROUTES[name](random));
  const moments = driveAlong(route, origin, random.between(0, 2 * Math.PI));
  const memory = Math.exp(-intervalS / wanderS);
  const eastError = wanderingError(random, errorM, memory);
  const northError = wanderingError(random, errorM, memory);

  const drive: Drive = { fixes: [], lengthM: 0 };
  moments.forEach((moment, second) => {
    if (second % intervalS !== 0) return;
    const place = moved(moment, eastError(), northError());
    const measured = Math.abs(moment.speed + speedNoise * random.normal());
    if (moment.noSignal) return;
    drive.lengthM = moment.travelledM;
    drive.fixes.push({
      ...place,
      t: startTime + second * 1000,
      accuracy: errorM,
      speed: speed === 'measured' ? measured : speed,
    });
  });
  return drive;
}
