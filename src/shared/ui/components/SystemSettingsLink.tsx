import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { useT } from '@/shared/lib/i18n/useT';

import { Button } from './Button';
import { useToast } from '../overlays/Toast';

/** Opens the app's permissions. A page can't open the browser's, so there it says where they are. */
export function SystemSettingsLink() {
  const t = useT();
  const toast = useToast();
  const open = () =>
    Platform.OS === 'web' ? toast({ message: t('common.browserSettings') }) : openSettings();
  return (
    <Button
      testID="action-openSettings"
      kind="plain"
      role="link"
      label={t('common.openSettings')}
      onPress={open}
    />
  );
}
