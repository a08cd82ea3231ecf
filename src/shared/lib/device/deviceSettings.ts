import { getLocales } from 'expo-localization';

import { regionalSettings, regionFor, type Settings } from '@/shared/domain/settings';

/** The settings of a fresh install. */
export function deviceSettings(): Settings {
  const [{ regionCode, languageCode, languageTag }] = getLocales();
  const region = regionFor(regionCode, languageCode);
  const regional = regionalSettings(region);
  return {
    ...regional,
    // The language matters where a region has several: fr-CA writes numbers unlike en-CA.
    locale:
      languageCode && languageTag.endsWith(`-${region}`)
        ? `${languageCode}-${region}`
        : regional.locale,
    theme: 'system',
    syncEnabled: false,
    rebateTaxByRegion: {},
  };
}
