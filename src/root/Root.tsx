import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

import type { Services } from '@/shared/lib/services/services';
import { lastUsed } from '@/shared/state/settings';
import { useAppStore } from '@/shared/state/store';

import { Providers } from './Providers';

void preventAutoHideAsync();

const routes = require.context('../../app');

export const Root = ({ services }: { services: Services }) => (
  <Providers services={services}>
    <Router />
  </Providers>
);

/** Unless a link opened the app, it starts on the calculator last used, and skips the redirect. */
function Router() {
  const store = useAppStore();
  const [location] = useState(() => {
    const openedByLink = !/^(https?:\/\/[^/]+\/)?$/.test(getLinkingURL() ?? '');
    return openedByLink ? undefined : `/calculate/${lastUsed.select(store.getState()).calculator}`;
  });
  return <ExpoRoot context={routes} location={location} />;
}
