import type { Settings } from '@/shared/domain/settings';
import { settings } from '@/shared/state/settings';
import { useAppDispatch, useAppSelector } from '@/shared/state/store';

export function useSettings() {
  const dispatch = useAppDispatch();
  const change = (changes: Partial<Settings>) => void dispatch(settings.update(changes));
  return [useAppSelector(settings.select), change] as const;
}
