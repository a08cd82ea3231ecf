import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { PAID_TOOLS } from '@/shared/domain/plus/policies';
import { useT } from '@/shared/lib/i18n/useT';
import { useGoBack } from '@/shared/lib/navigation';
import { useServices } from '@/shared/lib/services/services';
import { Button } from '@/shared/ui/components/Button';
import { Icon } from '@/shared/ui/components/Icon';
import { NavyPanel } from '@/shared/ui/components/NavyPanel';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';
import { Row } from '@/shared/ui/layout/Row';
import { Screen } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';
import { space } from '@/shared/ui/theme';

import { Checkout } from './Checkout';

const BENEFITS = ['scenarios', 'tools', 'noAds'] as const;

export function PaywallScreen() {
  const t = useT();
  const { billing } = useServices();
  const params = useLocalSearchParams();
  const navigation = useNavigation();
  const tool = PAID_TOOLS.find((name) => name === params.tool);
  const parent = tool ? '/tools' : '/';
  const goBack = useGoBack(parent);

  function carryOn() {
    // A slow purchase can end after the user has closed this screen.
    if (!navigation.isFocused()) return;
    goBack();
    if (tool) router.navigate(`/tools/${tool}`);
  }

  return (
    <Screen modal title={t('plus.name')} parent={parent}>
      <Scroll>
        <NavyPanel style={styles.pitch}>
          <Text variant="title" color="onNavy">
            {t('plus.pitch')}
          </Text>
          {BENEFITS.map((benefit) => (
            <Row key={benefit}>
              <Icon icon={Check} color="sky" />
              <Text color="onNavy">{t(`plus.benefits.${benefit}`)}</Text>
            </Row>
          ))}
        </NavyPanel>
        {billing ? (
          <Checkout billing={billing} onSubscribed={carryOn} />
        ) : (
          <Notice message={t('plus.outcomes.unavailable')} />
        )}
        <Text variant="small" color="muted" align="center">
          {t('plus.alwaysFree')}
        </Text>
        <Row wrap centered>
          <Button
            kind="plain"
            role="link"
            label={t('legal.terms.title')}
            onPress={() => router.push('/terms')}
          />
          <Button
            kind="plain"
            role="link"
            label={t('legal.privacy.title')}
            onPress={() => router.push('/privacy')}
          />
        </Row>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: space.sm },
});
