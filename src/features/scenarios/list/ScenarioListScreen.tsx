import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';

import { useT } from '@/shared/lib/i18n/useT';
import { useAndroidBack } from '@/shared/lib/navigation';
import { useLoad } from '@/shared/state/records/useLoad';
import { scenarioData, selectScenarios } from '@/shared/state/scenarios/scenarios';
import { useAppSelector } from '@/shared/state/store';
import { BlankSlate } from '@/shared/ui/components/BlankSlate';
import { Button } from '@/shared/ui/components/Button';
import { IconButton } from '@/shared/ui/components/IconButton';
import { WhenLoaded } from '@/shared/ui/components/WhenLoaded';
import { Screen } from '@/shared/ui/layout/Screen';
import { Scroll } from '@/shared/ui/layout/Scroll';
import { Sheet } from '@/shared/ui/overlays/Sheet';

import { ScenarioList } from './ScenarioList';
import { SelectionBar } from './SelectionBar';
import { StartButtons } from './StartButtons';
import { usePullToSync } from './usePullToSync';

export function ScenarioListScreen() {
  const t = useT();
  const loading = useLoad(scenarioData);
  const saved = useAppSelector(selectScenarios);
  const refreshControl = usePullToSync();
  const [adding, setAdding] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const toggle = useCallback(
    (id: string) =>
      setSelectedIds((ids = []) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
    [],
  );
  const selected = selectedIds?.flatMap((id) => saved.find((scenario) => scenario.id === id) ?? []);
  const stopSelecting = useCallback(() => setSelectedIds(undefined), []);
  useAndroidBack(selected && stopSelecting);

  const actions = (
    <>
      {saved.length > 0 && (
        <Button
          testID="action-select"
          kind="plain"
          label={t(selected ? 'common.done' : 'scenarios.select')}
          onPress={() => setSelectedIds(selected ? undefined : [])}
        />
      )}
      <IconButton
        tinted
        testID="action-add"
        icon={Plus}
        label={t('scenarios.add')}
        onPress={() => setAdding(true)}
      />
    </>
  );

  return (
    <Screen title={t('tabs.scenarios')} actions={actions}>
      <WhenLoaded {...loading}>
        {saved.length > 0 ? (
          <>
            <ScenarioList scenarios={saved} selectedIds={selectedIds} onToggle={toggle} />
            {selected && <SelectionBar selected={selected} onDone={stopSelecting} />}
          </>
        ) : (
          <Scroll refreshControl={refreshControl}>
            <BlankSlate
              icon={Layers}
              title={t('scenarios.none.title')}
              message={t('scenarios.none.message')}
            >
              <StartButtons />
            </BlankSlate>
          </Scroll>
        )}
      </WhenLoaded>
      {adding && (
        <Sheet title={t('scenarios.add')} onClose={() => setAdding(false)}>
          <StartButtons onStart={() => setAdding(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
