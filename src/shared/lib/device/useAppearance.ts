import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import type { Settings } from '@/shared/domain/settings';

/** Resolves the theme setting, and has the system's own parts, such as the keyboard, follow it. */
export function useAppearance(theme: Settings['theme']): 'light' | 'dark' {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
  return theme === 'system' ? system : theme;
}
