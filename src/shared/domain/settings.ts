import { z } from 'zod/v3';

import { ALL_CHOICES } from './deal/fields';
import tables from './regions.generated.json';
import {
  DISTANCE_UNITS,
  EFFICIENCY_UNITS,
  type EfficiencyUnit,
  VOLUME_UNITS,
  type VolumeUnit,
} from './units';

export const THEMES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  unit: z.enum(DISTANCE_UNITS),
  region: z.string(),
  locale: z.string().regex(/^[a-z]{2,3}-[A-Z]{2}$/),
  currency: z.string().regex(/^[A-Z]{3}$/),
  theme: z.enum(THEMES),
  syncEnabled: z.boolean(),
  rebateTaxByRegion: z.record(z.enum(ALL_CHOICES.rebateTax)),
  referenceAprPct: z.number().min(0).max(100).optional(),
  /** Unset, these two follow the distance unit and the region. */
  efficiencyUnit: z.enum(EFFICIENCY_UNITS).optional(),
  volumeUnit: z.enum(VOLUME_UNITS).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

const REGIONS: Partial<Record<string, string[]>> = tables.regions;
const HOME_REGIONS: Partial<Record<string, string>> = tables.homeRegions;
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM', 'PR', 'GU', 'VI', 'AS', 'MP', 'GG', 'IM', 'JE'];
const IMPERIAL_GALLON_REGIONS = ['GB', 'GG', 'IM', 'JE', 'IE', 'CA', 'AU', 'NZ', 'IN', 'ZA', 'MM'];

/** A browser may name only a language, such as "de". */
export const regionFor = (region: string | null, language: string | null): string =>
  region && region in REGIONS ? region : (HOME_REGIONS[language ?? ''] ?? 'US');

/** How people in a region write numbers, pay and measure distance. */
export function regionalSettings(region: string) {
  const [language = 'en', currency = 'USD'] = REGIONS[region] ?? [];
  const unit = MILE_REGIONS.includes(region) ? 'mi' : 'km';
  return { region, locale: `${language}-${region}`, currency, unit } as const;
}

export const rebateTaxOf = (settings: Settings) =>
  settings.rebateTaxByRegion[settings.region] ?? 'deducted';

export function fuelUnitsOf(settings: Settings): {
  efficiencyUnit: EfficiencyUnit;
  volumeUnit: VolumeUnit;
} {
  const mpg = IMPERIAL_GALLON_REGIONS.includes(settings.region) ? 'mpgUk' : 'mpgUs';
  const usual = settings.unit === 'km' ? 'kmPerL' : mpg;
  return {
    efficiencyUnit: settings.efficiencyUnit ?? usual,
    // Where MPG means the imperial gallon, pumps sell litres.
    volumeUnit: settings.volumeUnit ?? (usual === 'mpgUs' ? 'galUs' : 'l'),
  };
}
