import { useT } from '@/shared/lib/i18n/useT';
import { flushWrites } from '@/shared/state/records/collection';
import { recordsSlice } from '@/shared/state/records/recordsSlice';
import { useAppDispatch, useAppSelector } from '@/shared/state/store';
import { Button } from '@/shared/ui/components/Button';
import { Notice } from '@/shared/ui/components/Notice';
import { Pinned } from '@/shared/ui/layout/Screen';

/** Reports a write that failed, or records that couldn't be read. */
export function StorageNotice() {
  const t = useT();
  const dispatch = useAppDispatch();
  const failing = useAppSelector((state) => state.records.writesFailing);
  const count = useAppSelector((state) => state.records.unreadable);
  if (!failing && count === 0) return null;

  return (
    <Pinned bottom>
      {failing ? (
        <Notice tone="error" message={t('app.writeFailed')}>
          <Button
            kind="plainDanger"
            label={t('common.tryAgain')}
            onPress={() => dispatch(flushWrites())}
          />
        </Notice>
      ) : (
        <Notice tone="error" message={t('app.setAside', { count })}>
          <Button
            kind="plainDanger"
            label={t('common.dismiss')}
            onPress={() => dispatch(recordsSlice.actions.unreadableAcknowledged())}
          />
        </Notice>
      )}
    </Pinned>
  );
}
