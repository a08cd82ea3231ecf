import AsyncStorage from '@react-native-async-storage/async-storage';

import { BILLING_MODES } from '../billing/localBilling';

/** The first value of each switch is its default. */
export const SWITCHES = {
  billing: BILLING_MODES,
  sync: ['working', 'slow', 'offline', 'unauthorized'],
} as const;

export type Switches = { [Name in keyof typeof SWITCHES]: (typeof SWITCHES)[Name][number] };

// They are stored, so that a launch with a slow or failing service can be tried too.
const KEY = 'tallylane-dev.switches';

export const readSwitches = async (): Promise<Switches> => ({
  billing: 'working',
  sync: 'working',
  ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'),
});

export const writeSwitches = (switches: Switches) =>
  AsyncStorage.setItem(KEY, JSON.stringify(switches));
