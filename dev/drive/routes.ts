import type { Random } from './random';

/** A piece of road. Speeds are in metres a second, and angles in radians. */
export interface Stretch {
  lengthM: number;
  speed: number;
  /** The speed to have slowed to by its end. */
  exitSpeed?: number;
  /** A corner at its start. */
  turn?: number;
  /** A curve spread over its length. */
  curve?: number;
  /** A stop at its end. */
  waitS?: number;
  noSignal?: boolean;
}

const times = (count: number, make: () => Stretch) => Array.from({ length: count }, make);

function block(random: Random, turnChance: number): Stretch {
  const chance = (of: number) => random.between(0, 1) < of;
  const stops = chance(0.35);
  return {
    lengthM: 150,
    speed: random.between(8, 14),
    exitSpeed: stops ? 0 : 5,
    turn: chance(turnChance) ? (chance(0.5) ? Math.PI : -Math.PI) / 2 : 0,
    waitS: stops ? random.between(10, 45) : 0,
  };
}

const openRoad = (random: Random): Stretch => ({
  lengthM: 1000,
  speed: random.between(25, 34),
  curve: random.between(-0.5, 0.5),
});

export const ROUTES = {
  city: (random) => times(40, () => block(random, 0.5)),
  /** A corner at the end of every block. */
  zigzag: (random) => times(40, () => block(random, 1)),
  motorway: (random) => times(20, () => openRoad(random)),
  tunnel: (random) => [
    ...times(3, () => openRoad(random)),
    { lengthM: 2000, speed: 22, curve: random.between(-0.5, 0.5), noSignal: true },
    ...times(3, () => openRoad(random)),
  ],
  winding: (random) =>
    times(50, () => ({ lengthM: 120, speed: random.between(9, 16), curve: random.between(-2, 2) })),
  jam: (random) =>
    times(60, () => ({
      lengthM: random.between(10, 60),
      speed: random.between(2, 5),
      exitSpeed: 0,
      waitS: random.between(3, 20),
    })),
  parked: () => [{ lengthM: 0, speed: 0, waitS: 600 }],
} satisfies Record<string, (random: Random) => Stretch[]>;

export type RouteName = keyof typeof ROUTES;
