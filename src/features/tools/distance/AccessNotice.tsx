import { sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { useT } from '@/shared/lib/i18n/useT';
import { useAppDispatch, useAppSelector } from '@/shared/state/store';
import { selectAccess, selectIsRecording } from '@/shared/state/trips/recordingState';
import { recheckAccess } from '@/shared/state/trips/tripRecording';
import { Button } from '@/shared/ui/components/Button';
import { Notice } from '@/shared/ui/components/Notice';
import { SystemSettingsLink } from '@/shared/ui/components/SystemSettingsLink';

/** Says what keeps a trip from being recorded, or from being recorded in the background. */
export function AccessNotice() {
  const t = useT();
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectAccess);
  const recording = useAppSelector(selectIsRecording);
  if (!access || access === 'background') return null;

  if (access === 'foreground') {
    const onPhone = Platform.OS !== 'web';
    return (
      recording && (
        <Notice
          testID="notice-foregroundOnly"
          title={t('trips.foregroundOnly.title')}
          message={t(`trips.foregroundOnly.${onPhone ? 'phone' : 'browser'}`)}
        >
          {onPhone && <SystemSettingsLink />}
        </Notice>
      )
    );
  }
  return (
    <Notice
      testID="error-location"
      tone="error"
      {...t(`trips.noAccess.${access}`, { returnObjects: true })}
    >
      {recording && (
        <Button
          kind="plain"
          label={t('common.tryAgain')}
          onPress={() => dispatch(recheckAccess())}
        />
      )}
      {access === 'servicesOff' && Platform.OS === 'android' ? (
        // The app's own page in Android's settings doesn't lead to this switch.
        <Button
          kind="plain"
          role="link"
          label={t('common.openSettings')}
          onPress={() => sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')}
        />
      ) : (
        <SystemSettingsLink />
      )}
    </Notice>
  );
}
