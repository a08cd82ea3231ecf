import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

export type Table<T> = Readonly<Record<string, T>>;
export type LoadStatus = 'loading' | 'ready' | 'failed';

interface RecordsState {
  tables: Partial<Record<string, Table<unknown>>>;
  status: Partial<Record<string, LoadStatus>>;
  /** How many records were set aside since the user was last told. */
  unreadable: number;
  writesFailing: boolean;
}

const initialState: RecordsState = { tables: {}, status: {}, unreadable: 0, writesFailing: false };

// Tables are copied plainly and frozen: Immer would otherwise visit every record on each change.
const tableOf = (state: RecordsState, name: string) => original(state)?.tables[name];

/** Everything that is kept on the device, as one table for each kind of record. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    loaded(
      state,
      { payload }: PayloadAction<{ name: string; records: Table<unknown>; unreadable: number }>,
    ) {
      const { name, records, unreadable } = payload;
      state.tables[name] = Object.freeze({ ...records, ...tableOf(state, name) });
      state.status[name] = 'ready';
      state.unreadable += unreadable;
    },
    loadFailed(state, { payload: name }: PayloadAction<string>) {
      state.status[name] = 'failed';
    },
    changed(
      state,
      { payload: { name, changes } }: PayloadAction<{ name: string; changes: Table<unknown> }>,
    ) {
      const table = { ...tableOf(state, name), ...changes };
      for (const id in changes) if (changes[id] === undefined) delete table[id];
      state.tables[name] = Object.freeze(table);
    },
    writesFailing(state, { payload }: PayloadAction<boolean>) {
      state.writesFailing = payload;
    },
    unreadableAcknowledged(state) {
      state.unreadable = 0;
    },
  },
});
