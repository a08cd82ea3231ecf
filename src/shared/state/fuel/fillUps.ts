import { type FillUp, fillUpSchema } from '@/shared/domain/fuel/fillUp';
import { buildFuelLog } from '@/shared/domain/fuel/fuelLog';
import { oncePer } from '@/shared/domain/objects';

import { defineCollection } from '../records/collection';
import type { Table } from '../records/recordsSlice';
import type { RootState } from '../store';

export const fillUps = defineCollection({ name: 'fillUp', schema: fillUpSchema });

const logOf = oncePer((table: Table<FillUp>) => buildFuelLog(Object.values(table)));

export const selectFuelLog = (state: RootState) => logOf(fillUps.selectTable(state));
