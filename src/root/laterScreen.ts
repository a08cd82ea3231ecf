import type { ComponentType } from 'react';

import { lazyComponent } from '@/shared/ui/layout/lazyComponent';

import type * as afterLaunch from './afterLaunch';

/** A route's screen, loaded after launch. */
export const laterScreen = (name: keyof typeof afterLaunch & `${string}Screen`) =>
  lazyComponent(async (): Promise<ComponentType> => (await import('./afterLaunch'))[name]);
