import { View } from 'react-native';

import { useT } from '@/shared/lib/i18n/useT';

import { Dialog } from './Dialog';
import type { SheetProps } from '../gestures/SheetPanel';
import { lazyComponent } from '../layout/lazyComponent';
import { makeStyles } from '../theme';
import { Overlay } from './Overlay';

const Panel = lazyComponent(
  async () => (await import('../gestures')).SheetPanel,
  ({ onClose }, retry) => <LoadFailure onRetry={retry} onClose={onClose} />,
);

function LoadFailure({ onRetry, onClose }: { onRetry: () => void; onClose: () => void }) {
  const t = useT();
  return (
    <Dialog
      {...t('common.loadFailed', { returnObjects: true })}
      confirmLabel={t('common.tryAgain')}
      onConfirm={onRetry}
      onCancel={onClose}
    />
  );
}

/** The app's one bottom sheet. It is open for as long as it is rendered. */
export function Sheet(props: SheetProps) {
  const styles = useStyles();
  return (
    <Overlay label={props.title} onDismiss={props.onClose}>
      <View style={styles.scrim}>
        <Panel {...props} />
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
