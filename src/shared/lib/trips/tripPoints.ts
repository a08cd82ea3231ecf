import type { TripPoint } from '@/shared/domain/trips/fix';

import { fileFolder } from '../storage/fileFolder';

const folder = fileFolder('trips');

// An id can come from a backup, so it is kept from naming a path.
const nameOf = (tripId: string) =>
  `${tripId.replace(/[^a-z\d-]/gi, (other) => `_${other.charCodeAt(0)}_`)}.jsonl`;

/** A file for each trip, with one `{ lat, lon, t }` on each line. */
export const tripPoints = {
  read: (tripId: string) => folder.read(nameOf(tripId)),
  write: (tripId: string, bytes: Uint8Array) => folder.write(nameOf(tripId), bytes),
  remove: (tripId: string) => folder.remove(nameOf(tripId)),

  append(tripId: string, points: readonly TripPoint[]) {
    const lines = points.map((point) => `${JSON.stringify(point)}\n`).join('');
    return folder.append(nameOf(tripId), new TextEncoder().encode(lines));
  },
};
