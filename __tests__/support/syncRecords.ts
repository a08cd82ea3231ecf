import { randomUUID } from 'node:crypto';

export const START = Date.parse('2025-03-01T12:00:00.000Z');

/** A stamp some seconds after an hour before `START`. */
export const at = (seconds: number) => new Date(START + (seconds - 3600) * 1000).toISOString();

export const scenario = (fields = {}) => ({
  id: randomUUID(),
  type: 'loan',
  name: 'Blue estate',
  createdAt: at(0),
  updatedAt: at(0),
  price: 30_000,
  downPayment: 5000,
  aprPct: 6,
  termMonths: 60,
  photoIds: [],
  ...fields,
});

export const scenarios = (count: number) => Array.from({ length: count }, () => scenario());

export const tombstone = (id: string, stamp: string) => ({
  id,
  updatedAt: stamp,
  deletedAt: stamp,
});

/** Bytes that start like a JPEG. */
export function jpeg(length = 64, filler = 7) {
  const bytes = new Uint8Array(length).fill(filler);
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes;
}
