import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';

import { useScenarioLimit } from '@/features/plus/useScenarioLimit';
import { withDefaults } from '@/shared/domain/deal/fields';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { createScenario } from '@/shared/state/scenarios/createScenario';
import { useAppDispatch } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';

import { useEditor, useHasResult } from '../dealEditor';
import { NameSheet } from './NameSheet';

export function SaveButton({ name }: { name?: string }) {
  const t = useT();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const editor = useEditor();
  const hasResult = useHasResult();
  const [suggestion, setSuggestion] = useState<string>();
  const limit = useScenarioLimit(() => {
    const { type, price, currency, termMonths } = withDefaults(editor.read().input);
    const term = t('common.months', { count: termMonths });
    setSuggestion(
      name || t(`save.suggestion.${type}`, { price: formats.shortMoney(price, currency), term }),
    );
  });

  async function save(chosenName: string) {
    const created = await dispatch(createScenario(chosenName, editor.read().input));
    if (created.status === 'saved') router.navigate(`/scenarios/${created.id}`);
    if (created.status === 'limit') void limit.attempt();
    return created.status !== 'failed';
  }

  return (
    <>
      <Button
        testID="action-save"
        icon={Bookmark}
        label={t('save.title')}
        disabled={!hasResult}
        onPress={limit.attempt}
      />
      {limit.alert}
      {suggestion && (
        <NameSheet
          title={t('save.title')}
          suggestion={suggestion}
          onSave={save}
          onClose={() => setSuggestion(undefined)}
        />
      )}
    </>
  );
}
