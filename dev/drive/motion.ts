import type { Stretch } from './routes';

export interface Place {
  lat: number;
  lon: number;
}

export interface Moment extends Place {
  speed: number;
  travelledM: number;
  noSignal: boolean;
}

const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669438;
const RADIANS = Math.PI / 180;

/** A short move on the WGS 84 ellipsoid, worked out apart from the meter's own geometry. */
export function moved({ lat, lon }: Place, eastM: number, northM: number): Place {
  const curvature = 1 - ECCENTRICITY_SQUARED * Math.sin(lat * RADIANS) ** 2;
  const eastRadius = (EQUATOR_RADIUS_M * Math.cos(lat * RADIANS)) / Math.sqrt(curvature);
  const northRadius = (EQUATOR_RADIUS_M * (1 - ECCENTRICITY_SQUARED)) / curvature ** 1.5;
  return {
    lat: lat + northM / northRadius / RADIANS,
    lon: ((lon + eastM / eastRadius / RADIANS + 540) % 360) - 180,
  };
}

const TICKS_A_SECOND = 10;
const ACCELERATION = 2;

/** Where the car really is at each second of the route. */
export function driveAlong(route: Stretch[], origin: Place, firstHeading: number): Moment[] {
  const moments: Moment[] = [];
  let place = origin;
  let heading = firstHeading;
  let speed = 0;
  let travelledM = 0;
  let ticks = 0;

  const tick = (stepM: number, noSignal: boolean) => {
    if (ticks++ % TICKS_A_SECOND === 0) moments.push({ ...place, speed, travelledM, noSignal });
    place = moved(place, stepM * Math.sin(heading), stepM * Math.cos(heading));
    travelledM += stepM;
  };

  let endM = 0;
  for (const stretch of route) {
    const {
      lengthM,
      exitSpeed = Infinity,
      turn = 0,
      curve = 0,
      waitS = 0,
      noSignal = false,
    } = stretch;
    heading += turn;
    endM += lengthM;
    while (travelledM < endM) {
      const brakingLimit = Math.sqrt(exitSpeed ** 2 + 2 * ACCELERATION * (endM - travelledM));
      const change = ACCELERATION / TICKS_A_SECOND;
      speed = Math.min(Math.max(stretch.speed, speed - change), speed + change, brakingLimit);
      const stepM = speed / TICKS_A_SECOND;
      heading += (curve * stepM) / lengthM;
      tick(stepM, noSignal);
    }
    for (let waited = 0; waited < waitS * TICKS_A_SECOND; waited++) {
      speed = 0;
      tick(0, noSignal);
    }
  }
  return moments;
}
