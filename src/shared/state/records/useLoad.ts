import { useCallback, useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../store';
import type { Loadable } from './collection';

/** Loads a collection for a screen. Spread the result into `WhenLoaded`. */
export function useLoad(collection: Loadable) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(collection.selectStatus);
  const load = useCallback(() => void dispatch(collection.load()), [dispatch, collection]);
  useEffect(load, [load]);
  return { status, onRetry: load };
}
