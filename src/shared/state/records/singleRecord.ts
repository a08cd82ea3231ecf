import type { RecordFormat } from '@/shared/domain/recordFormat';

import type { AppThunk, RootState } from '../store';
import { defineCollection } from './collection';

const ID = 'current';

/** A kind of record of which there is only one, such as the settings. */
export function defineSingleRecord<T extends object>(
  format: RecordFormat<T>,
  makeInitial: () => T,
) {
  const { load, save, selectById, selectStatus } = defineCollection(format, [ID]);
  let initial: T | undefined;
  const selectStored = (state: RootState) => selectById(state, ID);
  const select = (state: RootState): T => selectStored(state) ?? (initial ??= makeInitial());

  return {
    format,
    load,
    selectStatus,
    selectStored,
    select,
    update:
      (changes: Partial<T>): AppThunk<Promise<boolean>> =>
      (dispatch, getState) =>
        dispatch(save(ID, { ...select(getState()), ...changes })),
  };
}
