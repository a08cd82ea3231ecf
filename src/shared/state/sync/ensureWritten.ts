import { flushWrites } from '../records/collection';
import type { AppThunk } from '../store';

/** Tries failed writes again, and throws unless all that the store shows is on the device. */
export const ensureWritten = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().records.writesFailing) await dispatch(flushWrites());
  if (getState().records.writesFailing) throw new Error('Some records could not be stored.');
};
