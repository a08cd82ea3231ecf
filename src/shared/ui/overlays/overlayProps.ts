import type { ModalProps } from 'react-native';

/** A Modal that covers the whole screen, system bars included, whichever way the device is held. */
export const OVERLAY: ModalProps = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};
