import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { readSetAside } from '@/shared/lib/storage/recordStorage';
import { defineCollection, flushWrites } from '@/shared/state/records/collection';
import { createAppStore } from '@/shared/state/store';

import { storageKey, stored } from '../support/stored';

const notes = defineCollection({ name: 'note', schema: z.string() });
const onDevice = async (id) => JSON.parse(await AsyncStorage.getItem(storageKey('note', id)));
const setAsideTexts = async () => (await readSetAside()).map(([, text]) => text);

async function storeWith(...entries) {
  await AsyncStorage.multiSet(
    Object.entries(Object.assign(stored('note', 'good', 'kept'), ...entries)),
  );
  return createAppStore({});
}

test.each([
  '{"version":1,"da',
  '',
  'null',
  '{"version":1,"data":5}',
  '{"version":2,"data":"newer"}',
])('the record %p is set aside whole, and the others open', async (text) => {
  const store = await storeWith({ [storageKey('note', 'bad')]: text || ' ' });
  await store.dispatch(notes.load());
  expect(notes.selectTable(store.getState())).toEqual({ good: 'kept' });
  expect(store.getState().records.unreadable).toBe(1);
  expect(await setAsideTexts()).toEqual([text || ' ']);
});

test('a record that can’t be moved aside is not written over until it has been', async () => {
  const store = await storeWith({ [storageKey('note', 'bad')]: '{"version":9}' });
  AsyncStorage.setItem
    .mockRejectedValueOnce(new Error('Full'))
    .mockRejectedValueOnce(new Error('Full'));
  await store.dispatch(notes.load());
  expect(await store.dispatch(notes.save('bad', 'new'))).toBe(false);
  expect(await onDevice('bad')).toEqual({ version: 9 });

  await store.dispatch(flushWrites());
  expect(await onDevice('bad')).toEqual({ version: 1, data: 'new' });
  expect(await setAsideTexts()).toEqual(['{"version":9}']);
});

test('when reading in bulk fails, records are read one by one', async () => {
  const store = await storeWith();
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big'));
  await store.dispatch(notes.load());
  expect(notes.selectTable(store.getState())).toEqual({ good: 'kept' });
});

test('a load that failed can be tried again', async () => {
  const store = await storeWith();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Locked'));
  expect(await store.dispatch(notes.load())).toBe(false);
  expect(notes.selectStatus(store.getState())).toBe('failed');
  expect(await store.dispatch(notes.load())).toBe(true);
});

test('an older record is migrated when read, and written in the new version', async () => {
  const wrapped = defineCollection({
    name: 'note',
    schema: z.object({ text: z.string() }),
    migrations: [(text) => ({ text })],
  });
  const store = await storeWith();
  await store.dispatch(wrapped.load());
  await store.dispatch(wrapped.save('good', wrapped.selectById(store.getState(), 'good')));
  expect(await onDevice('good')).toEqual({ version: 2, data: { text: 'kept' } });
});

test('a write that fails late is not retried over a newer one', async () => {
  const store = await storeWith();
  let fail;
  AsyncStorage.setItem.mockImplementationOnce(() => new Promise((_, reject) => (fail = reject)));
  const older = store.dispatch(notes.save('good', 'older'));
  await store.dispatch(notes.save('good', 'newer'));
  fail(new Error('Full'));
  await older;
  await store.dispatch(flushWrites());
  expect((await onDevice('good')).data).toBe('newer');
  expect(store.getState().records.writesFailing).toBe(false);
});
