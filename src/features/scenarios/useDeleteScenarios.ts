import { useCallback } from 'react';

import type { Scenario } from '@/shared/domain/scenario/scenario';
import { useT } from '@/shared/lib/i18n/useT';
import { deleteScenarios } from '@/shared/state/scenarios/deleteScenarios';
import { UNDO_MS } from '@/shared/state/scenarios/photoFiles';
import { useAppDispatch } from '@/shared/state/store';
import { useToast } from '@/shared/ui/overlays/Toast';

/** Deletes scenarios and offers Undo. */
export function useDeleteScenarios() {
  const t = useT();
  const dispatch = useAppDispatch();
  const toast = useToast();
  return useCallback(
    (doomed: Scenario[]) => {
      const { deleted, undo } = dispatch(deleteScenarios(doomed.map(({ id }) => id)));
      toast({
        message: t('scenarios.deleted', { count: deleted.length, name: deleted[0]?.name }),
        action: { label: t('common.undo'), onPress: undo },
        durationMs: UNDO_MS,
      });
    },
    [dispatch, toast, t],
  );
}
