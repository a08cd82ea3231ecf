import type { FillUp } from '@/shared/domain/fuel/fillUp';
import type { Settings } from '@/shared/domain/settings';
import type { Trip } from '@/shared/domain/trips/trip';

import { fillUps } from '../fuel/fillUps';
import { loadedTogether } from '../records/collection';
import { type SavedScenario, scenarioData, scenarios } from '../scenarios/scenarios';
import { settings } from '../settings';
import type { AppThunk } from '../store';
import { trips } from '../trips/trips';

/** What a backup holds. The sign-in and the subscription are never part of it. */
export interface BackedUp {
  scenarios: SavedScenario;
  fillUps: FillUp;
  trips: Trip;
  settings: Settings;
}

/** The device's own formats, so that one set of migrations serves both. */
export const BACKUP_FORMATS = {
  scenarios: scenarios.format,
  fillUps: fillUps.format,
  trips: trips.format,
  settings: settings.format,
};

export const photoPath = (id: string) => `photos/${id}.jpg`;
export const pointsPath = (id: string) => `trips/${encodeURIComponent(id)}.jsonl`;

export const loadEverything = (): AppThunk<Promise<void>> => async (dispatch) => {
  const loaded = await dispatch(loadedTogether(scenarioData, fillUps, trips, settings).load());
  if (!loaded) throw new Error('The device’s records could not be read');
};
