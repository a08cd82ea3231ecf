import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { LOCATION_TASK } from '../device/locationAccess';

// The system may start the app for this task alone, so it is defined as the app's code loads.
defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, async ({ data }) => {
  // An error comes with no locations. The next fix, or the next check of access, deals with it.
  if (!data?.locations) return;
  const { recordLocations } = await import('./recordLocations');
  await recordLocations(data.locations);
});
