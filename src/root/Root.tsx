import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/shared/lib/services/services';
import '@/shared/lib/trips/locationTask';

import { Providers } from './Providers';

void preventAutoHideAsync();

const routes = require.context('../../app');

export const Root = ({ services }: { services: Services }) => (
  <Providers services={services}>
    <ExpoRoot context={routes} />
  </Providers>
);
