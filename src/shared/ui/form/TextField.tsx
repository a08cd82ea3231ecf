import {
  type ComponentType,
  createContext,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from '../components/Text';
import { useTheme } from '../theme';
import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet needs its own kind of input, to rise with the keyboard. */
export const InputContext = createContext<{ Input: InputComponent }>({ Input: TextInput });

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput | null>;
  prefix?: ReactNode;
  suffix?: ReactNode;
  onFocusChange?: (focused: boolean) => void;
}

export function TextField(props: TextFieldProps) {
  const {
    ref,
    name,
    label,
    hideLabel,
    hint,
    error,
    beside,
    prefix,
    suffix,
    onFocusChange,
    ...inputProps
  } = props;
  const { Input } = useContext(InputContext);
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  const changeFocus = (next: boolean) => {
    setFocused(next);
    onFocusChange?.(next);
  };
  const affix = (content: ReactNode) =>
    typeof content === 'string' ? content !== '' && <Text color="muted">{content}</Text> : content;

  return (
    <FieldFrame
      name={name}
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      beside={beside}
    >
      <View
        style={[
          styles.box,
          !!beside && styles.sharesRow,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
        onStartShouldSetResponder={() => !focused}
        onResponderRelease={() => input.current?.focus()}
      >
        {affix(prefix)}
        <Input
          ref={input}
          testID={`field-${name}`}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          {...inputProps}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={styles.input}
        />
        {affix(suffix)}
      </View>
    </FieldFrame>
  );
}
