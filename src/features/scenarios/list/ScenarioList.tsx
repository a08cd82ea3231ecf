import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';

import { searchScenarios, sortScenarios } from '@/shared/domain/scenario/listing';
import type { Scenario } from '@/shared/domain/scenario/scenario';
import { SORT_ORDERS } from '@/shared/domain/scenario/sortOrders';
import { useT } from '@/shared/lib/i18n/useT';
import { lastUsed } from '@/shared/state/settings';
import { useAppDispatch, useAppSelector } from '@/shared/state/store';
import { BlankSlate } from '@/shared/ui/components/BlankSlate';
import { Button } from '@/shared/ui/components/Button';
import { IconButton } from '@/shared/ui/components/IconButton';
import { Segmented } from '@/shared/ui/components/Segmented';
import { SearchField } from '@/shared/ui/form/SearchField';
import { List } from '@/shared/ui/layout/List';
import { Pinned } from '@/shared/ui/layout/Screen';

import { ScenarioCard } from './ScenarioCard';
import { usePullToSync } from './usePullToSync';

interface Props {
  scenarios: Scenario[];
  /** Undefined outside selection mode. */
  selectedIds: string[] | undefined;
  onToggle: (id: string) => void;
}

export function ScenarioList({ scenarios, selectedIds, onToggle }: Props) {
  const t = useT();
  const dispatch = useAppDispatch();
  const { sortOrder } = useAppSelector(lastUsed.select);
  const refreshControl = usePullToSync();
  const [sorting, setSorting] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const sorted = useMemo(() => sortScenarios(scenarios, sortOrder), [scenarios, sortOrder]);

  const cards = useMemo(
    () => (
      <List
        data={searchScenarios(sorted, query)}
        refreshControl={refreshControl}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ScenarioCard
            scenario={item}
            selected={selectedIds?.includes(item.id)}
            onToggle={onToggle}
          />
        )}
        ListEmptyComponent={
          <BlankSlate
            icon={SearchX}
            title={t('common.noMatches.title')}
            message={t('common.noMatches.message')}
          >
            <Button kind="secondary" label={t('common.clearSearch')} onPress={() => setTyped('')} />
          </BlankSlate>
        }
      />
    ),
    [sorted, query, selectedIds, onToggle, refreshControl, t],
  );

  return (
    <>
      <Pinned>
        <SearchField
          label={t('scenarios.search')}
          value={typed}
          onChangeText={setTyped}
          beside={
            <IconButton
              tinted
              testID="action-sort"
              icon={ArrowUpDown}
              label={t('scenarios.sort')}
              aria-expanded={sorting}
              onPress={() => setSorting(!sorting)}
            />
          }
        />
        {sorting && (
          <Segmented
            chips
            name="sortOrder"
            label={t('scenarios.sort')}
            values={SORT_ORDERS}
            labelOf={(order) => t(`scenarios.sortOrders.${order}`)}
            value={sortOrder}
            onChange={(order) => dispatch(lastUsed.update({ sortOrder: order }))}
          />
        )}
      </Pinned>
      {cards}
    </>
  );
}
