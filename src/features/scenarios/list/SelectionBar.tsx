import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { COMPARE_LIMITS } from '@/shared/domain/analysis/compare';
import type { Scenario } from '@/shared/domain/scenario/scenario';
import { useT } from '@/shared/lib/i18n/useT';
import { Button } from '@/shared/ui/components/Button';
import { IconButton } from '@/shared/ui/components/IconButton';
import { Row } from '@/shared/ui/layout/Row';
import { Pinned } from '@/shared/ui/layout/Screen';

import { useDeleteScenarios } from '../useDeleteScenarios';

export function SelectionBar({ selected, onDone }: { selected: Scenario[]; onDone: () => void }) {
  const t = useT();
  const deleteScenarios = useDeleteScenarios();
  const count = selected.length;
  const comparable = count >= COMPARE_LIMITS.min && count <= COMPARE_LIMITS.max;

  return (
    <Pinned bottom>
      <Row gap="sm">
        <Button
          testID="action-compare"
          label={
            comparable
              ? t('scenarios.compare', { count })
              : t('scenarios.selectToCompare', COMPARE_LIMITS)
          }
          disabled={!comparable}
          style={styles.compare}
          onPress={() =>
            router.navigate(`/scenarios/compare?ids=${selected.map(({ id }) => id).join()}`)
          }
        />
        <IconButton
          testID="action-deleteSelected"
          icon={Trash}
          color="error"
          label={t('scenarios.deleteSelected')}
          disabled={count === 0}
          onPress={() => {
            deleteScenarios(selected);
            onDone();
          }}
        />
      </Row>
    </Pinned>
  );
}

const styles = StyleSheet.create({ compare: { flex: 1 } });
