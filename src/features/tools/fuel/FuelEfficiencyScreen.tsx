import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { FillUp } from '@/shared/domain/fuel/fillUp';
import { useT } from '@/shared/lib/i18n/useT';
import { fillUps, selectFuelLog } from '@/shared/state/fuel/fillUps';
import { useLoad } from '@/shared/state/records/useLoad';
import { useAppSelector } from '@/shared/state/store';
import { BlankSlate } from '@/shared/ui/components/BlankSlate';
import { Button } from '@/shared/ui/components/Button';
import { IconButton } from '@/shared/ui/components/IconButton';
import { WhenLoaded } from '@/shared/ui/components/WhenLoaded';
import { Scroll } from '@/shared/ui/layout/Scroll';

import { LogPanes } from '../LogPanes';
import { ToolFrame } from '../ToolFrame';
import { FillUpCard } from './FillUpCard';
import { FillUpSheet } from './FillUpSheet';
import { AveragePanel, FuelSummary } from './FuelSummary';

export function FuelEfficiencyScreen() {
  const t = useT();
  const loading = useLoad(fillUps);
  const log = useAppSelector(selectFuelLog);
  const [opened, setOpened] = useState<FillUp | 'new'>();
  const empty = log.entries.length === 0;
  const add = {
    testID: 'action-add',
    icon: Plus,
    label: t('fillUps.add'),
    onPress: () => setOpened('new'),
  };

  return (
    <ToolFrame tool="fuel-efficiency" actions={!empty && <IconButton tinted {...add} />}>
      <WhenLoaded {...loading}>
        {empty ? (
          <Scroll>
            <BlankSlate
              icon={Gauge}
              title={t('fillUps.none')}
              message={t('fillUps.noAverage.noFillUps')}
            >
              <Button {...add} />
            </BlankSlate>
          </Scroll>
        ) : (
          <LogPanes
            answer={<AveragePanel log={log} />}
            summary={<FuelSummary log={log} />}
            data={log.entries}
            keyExtractor={({ fillUp }) => fillUp.id}
            renderItem={({ item }) => <FillUpCard entry={item} onOpen={setOpened} />}
          />
        )}
      </WhenLoaded>
      {opened && (
        <FillUpSheet
          saved={opened === 'new' ? undefined : opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </ToolFrame>
  );
}
