import { useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';
import type { DateFieldProps } from './DateFieldProps';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** The browser's own date input, whose value is a calendar day already. */
export function DateField({ value, min, max, onChange, ...frame }: DateFieldProps) {
  const { colors, scheme, text } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = text.input;
  return (
    <FieldFrame {...frame}>
      <View style={[styles.box, focused && styles.focused, !!frame.error && styles.invalid]}>
        <input
          type="date"
          data-testid={`field-${frame.name}`}
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          value={value}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...BARE, fontFamily, fontSize, color: colors.text, colorScheme: scheme }}
        />
      </View>
    </FieldFrame>
  );
}

const BARE = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};
