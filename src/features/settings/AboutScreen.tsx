import Constants from 'expo-constants';
import { Image, StyleSheet } from 'react-native';

import { useT } from '@/shared/lib/i18n/useT';
import { Card } from '@/shared/ui/components/Card';
import { Text } from '@/shared/ui/components/Text';
import { Column } from '@/shared/ui/layout/Row';
import { Screen } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';
import { radius, size, space } from '@/shared/ui/theme';

export function AboutScreen() {
  const t = useT();
  return (
    <Screen title={t('about.title')} parent="/settings">
      <Scroll>
        <Column gap="xs" style={styles.brand}>
          <Image
            aria-hidden
            source={require('../../../assets/images/mark.png')}
            style={styles.mark}
          />
          <Text variant="title">{t('app.name')}</Text>
          <Text color="muted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Column>
        {t('about.sections', { returnObjects: true }).map(({ heading, body }) => (
          <Card key={heading} title={heading}>
            <Text>{body}</Text>
          </Card>
        ))}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: space.lg },
  mark: { width: size.photo, height: size.photo, borderRadius: radius.panel },
});
