import type { Fix } from '@/shared/domain/trips/fix';

export const LOCATION_TASK = 'tallylane.trip';

type LocationReach = 'background' | 'foreground';

export type LocationAccess = LocationReach | 'denied' | 'approximate' | 'servicesOff' | 'failed';

export const canRecord = (access: LocationAccess | undefined): access is LocationReach =>
  access === 'background' || access === 'foreground';

export interface FixRequest {
  /** With background reach, fixes go to the location task and neither callback is used. */
  reach: LocationReach;
  onFix: (fix: Fix) => void;
  /** No more fixes will come. */
  onLost: () => void;
}
