import {
  type ComponentType,
  createContext,
  type ReactNode,
  type RefObject,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Text } from '../components/Text';
import { useTheme } from '../theme';
import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';

export type InputProps = TextInputProps & {
  ref?: RefObject<TextInput | null>;
  'aria-invalid'?: boolean;
};

/** A sheet needs its own kind of input, to rise with the keyboard. */
export const InputContext = createContext<{ Input: ComponentType<InputProps> }>({
  Input: TextInput,
});

export interface InputBoxProps extends FieldFrameProps {
  prefix?: ReactNode;
  suffix?: ReactNode;
}

const affix = (content: ReactNode) =>
  typeof content === 'string'
    ? content !== '' && (
        <Text color="muted" style={styles.affix}>
          {content}
        </Text>
      )
    : content;

/** All that surrounds a text input. It hands `children` the props that tie the input to it. */
export function InputBox({
  prefix,
  suffix,
  children,
  ...frame
}: InputBoxProps & { children: (props: InputProps) => ReactNode }) {
  const { name, label, hint, error, beside } = frame;
  const { colors, scheme } = useTheme();
  const field = useFieldStyles();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame {...frame}>
      <View
        style={[
          field.box,
          !!beside && field.sharesRow,
          focused && field.focused,
          !!error && field.invalid,
        ]}
        onStartShouldSetResponder={() => !focused}
        onResponderRelease={() => input.current?.focus()}
      >
        {affix(prefix)}
        {children({
          ref: input,
          testID: `field-${name}`,
          'aria-label': label,
          'aria-invalid': !!error,
          accessibilityHint: error ?? hint,
          autoComplete: 'off',
          keyboardAppearance: scheme,
          placeholderTextColor: colors.muted,
          onFocus: () => setFocused(true),
          onBlur: () => setFocused(false),
          style: field.input,
        })}
        {affix(suffix)}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ affix: { flexShrink: 0 } });
