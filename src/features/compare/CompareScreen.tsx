import { router, useLocalSearchParams } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';

import { COMPARE_LIMITS } from '@/shared/domain/analysis/compare';
import { evaluationOf } from '@/shared/domain/scenario/listing';
import { useT } from '@/shared/lib/i18n/useT';
import { useLoad } from '@/shared/state/records/useLoad';
import { scenarioData, selectScenarios } from '@/shared/state/scenarios/scenarios';
import { useAppSelector } from '@/shared/state/store';
import { BlankSlate } from '@/shared/ui/components/BlankSlate';
import { Button } from '@/shared/ui/components/Button';
import { WhenLoaded } from '@/shared/ui/components/WhenLoaded';
import { Screen } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';

import { Comparison } from './Comparison';

export function CompareScreen() {
  const t = useT();
  const ids = new Set(String(useLocalSearchParams().ids).split(','));
  const loading = useLoad(scenarioData);
  const saved = useAppSelector(selectScenarios);
  const deals = [...ids].slice(0, COMPARE_LIMITS.max).flatMap((id) => {
    const scenario = saved.find((candidate) => candidate.id === id);
    const evaluation = scenario && evaluationOf(scenario);
    return scenario && evaluation?.status === 'ready'
      ? { ...evaluation, id, name: scenario.name }
      : [];
  });

  return (
    <Screen title={t('compare.title')} parent="/scenarios">
      <WhenLoaded {...loading}>
        <Scroll>
          {deals.length >= COMPARE_LIMITS.min ? (
            <Comparison deals={deals} />
          ) : (
            <BlankSlate
              icon={Scale}
              title={t('compare.tooFew.title')}
              message={t('compare.tooFew.message', COMPARE_LIMITS)}
            >
              <Button
                label={t('scenarios.toList')}
                onPress={() => router.dismissTo('/scenarios')}
              />
            </BlankSlate>
          )}
        </Scroll>
      </WhenLoaded>
    </Screen>
  );
}
