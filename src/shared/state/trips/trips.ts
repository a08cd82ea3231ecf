import { oncePer } from '@/shared/domain/objects';
import { monthlyTotals } from '@/shared/domain/trips/monthlyTotals';
import { type Trip, tripSchema } from '@/shared/domain/trips/trip';

import { defineCollection } from '../records/collection';
import type { Table } from '../records/recordsSlice';
import type { RootState } from '../store';

export { tripPoints } from '@/shared/lib/trips/tripPoints';

/** Finished trips, without their points. */
export const trips = defineCollection({ name: 'trip', schema: tripSchema });

const monthsOf = oncePer((table: Table<Trip>) => monthlyTotals(Object.values(table)));

export const selectTripMonths = (state: RootState) => monthsOf(trips.selectTable(state));
