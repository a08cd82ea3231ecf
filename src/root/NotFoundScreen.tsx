import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';

import { useT } from '@/shared/lib/i18n/useT';
import { BlankSlate } from '@/shared/ui/components/BlankSlate';
import { Button } from '@/shared/ui/components/Button';
import { Screen } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';

export function NotFoundScreen() {
  const t = useT();
  return (
    <Screen title={t('app.name')} parent="/" modal>
      <Scroll>
        <BlankSlate
          icon={Signpost}
          title={t('app.notFound.title')}
          message={t('app.notFound.message')}
        >
          <Button label={t('app.toCalculator')} onPress={() => router.dismissTo('/')} />
        </BlankSlate>
      </Scroll>
    </Screen>
  );
}
