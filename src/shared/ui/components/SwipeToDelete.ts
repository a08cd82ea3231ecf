import { lazyComponent } from '../layout/lazyComponent';

export const SwipeToDelete = lazyComponent(async () => (await import('../gestures')).SwipePanel);
