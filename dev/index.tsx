import '@expo/metro-runtime';

import { Root } from '@/root/Root';
import type { Services } from '@/shared/lib/services/services';
import { lazyComponent } from '@/shared/ui/layout/lazyComponent';
import { registerRootComponent } from 'expo';

import { createLocalBilling } from './billing/localBilling';
import { PlaceholderAd } from './billing/PlaceholderAd';
import { readSwitches } from './panel/switches';

const services: Services = {
  billing: createLocalBilling(readSwitches),
  AdSlot: PlaceholderAd,
  SettingsFooter: lazyComponent(async () => (await import('./panel/DevPanel')).DevPanel),
};

registerRootComponent(() => <Root services={services} />);
