import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useT } from '@/shared/lib/i18n/useT';

import { space, useTheme } from '../theme';
import { BlankSlate } from './BlankSlate';
import { Button } from './Button';

interface Props {
  status: 'loading' | 'ready' | 'failed';
  onRetry: () => void;
  children?: ReactNode;
}

export function Spinner() {
  const t = useT();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

export function WhenLoaded({ status, onRetry, children }: Props) {
  const t = useT();
  if (status === 'ready') return children;
  if (status === 'loading') return <Spinner />;
  return (
    <BlankSlate
      icon={TriangleAlert}
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </BlankSlate>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
