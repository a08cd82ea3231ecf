import type { ReactNode } from 'react';
import { Platform, type ScrollViewProps, type TextInputProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardProvider,
  KeyboardToolbar,
} from 'react-native-keyboard-controller';

import { useT } from '@/shared/lib/i18n/useT';

import { size } from '../theme';

/** Number pads have no return key on iOS, so a toolbar offers Next and Done. */
export function KeyboardHost({ children }: { children: ReactNode }) {
  const t = useT();
  return (
    <KeyboardProvider>
      {children}
      <KeyboardToolbar>
        <KeyboardToolbar.Prev />
        <KeyboardToolbar.Next />
        <KeyboardToolbar.Done text={t('common.done')} />
      </KeyboardToolbar>
    </KeyboardProvider>
  );
}

// Room for the toolbar, and for the message under the field.
const CLEARANCE = size.target + size.header;

export const KeyboardScrollView = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={CLEARANCE} {...props} />
);

/** On iOS a return key would make React Native add a second toolbar above the number pad. */
export const nextKeyProps: TextInputProps =
  Platform.OS === 'ios'
    ? {}
    : {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };

/** Runs `swap`, which changes the text of a field that has just taken focus. A phone keeps the caret itself. */
export const swapOnFocus = (swap: () => void) => swap();
