import type { RecordFormat } from '@/shared/domain/recordFormat';
import { keyOf, type RecordStorage } from '@/shared/lib/storage/recordStorage';

import type { AppThunk, RootState } from '../store';
import { type LoadStatus, recordsSlice, type Table } from './recordsSlice';

const { changed, loaded, loadFailed } = recordsSlice.actions;

export const AUTOSAVE_DELAY_MS = 500;
const EMPTY = {};

export interface Loadable {
  /** Reads the records once. Resolves to whether they are ready. */
  load(): AppThunk<Promise<boolean>>;
  selectStatus(state: RootState): LoadStatus;
}

/**
 * Selectors and thunks for one kind of stored record. A change shows at once and is written under
 * its own key; a write that fails is reported and kept for another try.
 *
 * Naming the `ids` spares a scan of every key on the device, which matters at launch.
 */
export function defineCollection<T>(format: RecordFormat<T>, ids?: readonly string[]) {
  const { name } = format;
  const loads = new WeakMap<RecordStorage, Promise<boolean>>();
  const selectTable = (state: RootState) => (state.records.tables[name] ?? EMPTY) as Table<T>;

  const load: Loadable['load'] =
    () =>
    (dispatch, _, { storage }) => {
      const loading =
        loads.get(storage) ??
        storage.read(format, ids).then(
          (found) => {
            dispatch(loaded({ name, ...found }));
            storage.watch(format, (id, record) =>
              dispatch(changed({ name, changes: { [id]: record } })),
            );
            return true;
          },
          () => {
            loads.delete(storage);
            dispatch(loadFailed(name));
            return false;
          },
        );
      loads.set(storage, loading);
      return loading;
    };

  /** Undefined removes a record. Resolves to whether every write succeeded. */
  const saveMany =
    (changes: Table<T | undefined>): AppThunk<Promise<boolean>> =>
    async (dispatch, _, { storage, writes }) => {
      const entries = Object.entries(changes);
      if (entries.length === 0) return true;
      // Writes start first, so that one made by a subscriber to this change lands after them.
      const outcomes = entries.map(([id, record]) =>
        writes.now(keyOf(name, id), () => storage.write(format, id, record)),
      );
      dispatch(changed({ name, changes }));
      return (await Promise.all(outcomes)).every(Boolean);
    };

  const save = (id: string, record: T) => saveMany({ [id]: record });
  const remove = (id: string) => saveMany({ [id]: undefined });

  return {
    format,
    selectTable,
    selectById: (state: RootState, id: string): T | undefined =>
      Object.hasOwn(selectTable(state), id) ? selectTable(state)[id] : undefined,
    selectStatus: (state: RootState): LoadStatus => state.records.status[name] ?? 'loading',
    load,
    save,
    saveMany,
    remove,

    /** Saves a new record, or takes it back if that fails, so that its form can offer another try. */
    add:
      (id: string, record: T): AppThunk<Promise<boolean>> =>
      async (dispatch) => {
        const saved = await dispatch(save(id, record));
        if (!saved) await dispatch(remove(id));
        return saved;
      },

    /** For typing: the write waits for a pause, or for the app to leave the foreground. */
    saveSoon:
      (id: string, record: T): AppThunk =>
      (dispatch, _, { storage, writes }) => {
        writes.later(keyOf(name, id), () => storage.write(format, id, record), AUTOSAVE_DELAY_MS);
        dispatch(changed({ name, changes: { [id]: record } }));
      },
  };
}

/** Writes all that is waiting: delayed saves and failed ones. */
export const flushWrites =
  (): AppThunk<Promise<unknown>> =>
  (_dispatch, _getState, { writes }) =>
    writes.flush();

/** Several collections that are only of use together. */
export const loadedTogether = (...parts: Loadable[]): Loadable => ({
  load: () => async (dispatch) =>
    (await Promise.all(parts.map((part) => dispatch(part.load())))).every(Boolean),
  selectStatus: (state) =>
    parts.map((part) => part.selectStatus(state)).find((status) => status !== 'ready') ?? 'ready',
});
