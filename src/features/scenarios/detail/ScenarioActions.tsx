import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ShareButton } from '@/features/deal/actions/ShareButton';
import { useEditor } from '@/features/deal/dealEditor';
import { useScenarioLimit } from '@/features/plus/useScenarioLimit';
import { dealRow } from '@/shared/domain/scenario/dealRow';
import { withDeal, withSuffix } from '@/shared/domain/scenario/edits';
import type { Scenario } from '@/shared/domain/scenario/scenario';
import { useT } from '@/shared/lib/i18n/useT';
import { shareCsv } from '@/shared/lib/sharing/csv';
import { duplicateScenario } from '@/shared/state/scenarios/createScenario';
import { useAppDispatch } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';
import { ExportButton } from '@/shared/ui/components/ExportButton';
import { Pair } from '@/shared/ui/layout/Row';
import { Dialog } from '@/shared/ui/overlays/Dialog';
import { useToast } from '@/shared/ui/overlays/Toast';

import { useDeleteScenarios } from '../useDeleteScenarios';

export function ScenarioActions({ scenario }: { scenario: Scenario }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const editor = useEditor();
  const deleteScenarios = useDeleteScenarios();
  const [confirming, setConfirming] = useState(false);
  const { name } = scenario;

  /** The last keystrokes may not have been saved yet. */
  function asShown(): Scenario {
    const { input, evaluation } = editor.read();
    return evaluation.status === 'ready' ? withDeal(scenario, input) : scenario;
  }

  const duplicate = useScenarioLimit(async () => {
    const copy = await dispatch(
      duplicateScenario(asShown(), withSuffix(name, t('scenarios.copySuffix'))),
    );
    if (copy.status !== 'saved') return toast({ message: t('common.notSaved') });
    toast({
      message: t(copy.photosLeftOut ? 'scenarios.copiedWithoutPhotos' : 'scenarios.copied'),
    });
    router.replace(`/scenarios/${copy.id}`);
  });

  return (
    <>
      <Pair buttons>
        <ExportButton onExport={() => shareCsv(name, [dealRow(name, asShown())])} />
        <ShareButton name={name} />
      </Pair>
      <Pair buttons>
        <Button
          testID="action-duplicate"
          kind="secondary"
          icon={Copy}
          label={t('scenarios.duplicate')}
          busy={duplicate.busy}
          onPress={duplicate.attempt}
        />
        <Button
          testID="action-delete"
          kind="softDanger"
          icon={Trash}
          label={t('common.delete')}
          onPress={() => setConfirming(true)}
        />
      </Pair>
      {duplicate.alert}
      {confirming && (
        <Dialog
          destructive
          title={t('scenarios.confirmDelete.title')}
          message={t('scenarios.confirmDelete.message', { name })}
          confirmLabel={t('common.delete')}
          onCancel={() => setConfirming(false)}
          onConfirm={() => {
            router.dismissTo('/scenarios');
            deleteScenarios([scenario]);
          }}
        />
      )}
    </>
  );
}
