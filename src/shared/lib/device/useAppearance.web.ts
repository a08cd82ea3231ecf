import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '@/shared/domain/settings';

export function useAppearance(theme: Settings['theme']) {
  const system = useColorScheme();
  const scheme = theme === 'system' ? system : theme;
  useEffect(() => document.documentElement.style.setProperty('color-scheme', scheme), [scheme]);
  return scheme;
}
