import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { Modal } from 'react-native';

const CoverParent = createContext<((covered: boolean) => void) | undefined>(undefined);

interface Props {
  label: string;
  /** For Android's back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers the whole screen, system bars included. On iOS a second one must be rendered inside the first. */
export function Overlay({ label, onDismiss, children }: Props) {
  const [covered, setCovered] = useState(false);
  const coverParent = useContext(CoverParent);
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onDismiss}
    >
      <CoverParent value={setCovered}>{children}</CoverParent>
    </Modal>
  );
}
