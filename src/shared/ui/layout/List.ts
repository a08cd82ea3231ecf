import { lazyComponent } from './lazyComponent';
import type { RecyclingList } from './RecyclingList';

/** A screen's scrolling body, for any number of items. */
export const List = lazyComponent(
  async () => (await import('./RecyclingList')).RecyclingList,
) as typeof RecyclingList;
