import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { type EntryProblem, withText } from '@/shared/domain/entry/entries';
import { affixesOf, displayText, problemMessage } from '@/shared/lib/form/fieldText';
import { useForm, useFormValue } from '@/shared/lib/form/form';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';

import { TextField, type TextFieldProps } from './TextField';
import { holdSelection, nextKeyProps } from '../keyboard/keyboard';

export type NumberFieldProps = Pick<
  TextFieldProps,
  'name' | 'label' | 'hint' | 'error' | 'autoFocus' | 'placeholder' | 'beside'
>;

/** A number in the enclosing form. Its text is never rewritten while it is being typed. */
export function NumberField({ name, error, ...rest }: NumberFieldProps) {
  const t = useT();
  const formats = useFormats();
  const form = useForm();
  const text = useFormValue(form, ({ entries }) => entries.texts[name] ?? '');
  const value = useFormValue(form, ({ values }) => values[name]);
  const problem = useFormValue(form, ({ problems }) => problems[name]);
  const input = useRef<TextInput>(null);
  const [focus, setFocus] = useState<{ restoreSelection?: () => void }>();
  const [typed, setTyped] = useState<string>();
  const typing = typed === text;
  const shownProblem = useSettledProblem(problem, text, typing);
  useLayoutEffect(() => void focus?.restoreSelection?.(), [focus]);

  const rule = form.rules[name];
  if (!rule) throw new Error(`The form has no field named ${name}`);
  const { context } = form.read().entries;
  const whole = rule.kind === 'months' || rule.kind === 'years';

  return (
    <TextField
      {...rest}
      {...affixesOf(rule.kind, context, formats, t)}
      ref={input}
      name={name}
      value={
        typing || value === undefined
          ? text
          : displayText({ text, value, kind: rule.kind, context, grouped: !focus }, formats)
      }
      error={shownProblem ? problemMessage(shownProblem, rule, context, formats, t) : error}
      inputMode={whole ? 'numeric' : 'decimal'}
      autoCorrect={false}
      {...nextKeyProps}
      onChangeText={(next) => {
        setTyped(next);
        form.update((entries) => withText(entries, name, next));
      }}
      onFocusChange={(focused) => {
        // Put off, because whatever focused the field may be about to select its text.
        queueMicrotask(() =>
          setFocus(focused ? { restoreSelection: holdSelection(input.current) } : undefined),
        );
        setTyped(undefined);
        if (focused) form.fieldFocused.emit();
      }}
    />
  );
}

const PAUSE_MS = 700;

/** "3" is on its way to "36" and "1,234,5" to "1,234,567", so their problems wait for a pause. */
function useSettledProblem(problem: EntryProblem | undefined, text: string, typing: boolean) {
  const [pausedOn, setPausedOn] = useState<string>();
  const mayPass = typing && (problem === 'tooLow' || problem === 'separators');
  useEffect(() => {
    if (!mayPass) return;
    const timer = setTimeout(() => setPausedOn(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [mayPass, text]);
  const waiting = (mayPass && pausedOn !== text) || (typing && problem === 'unfinished');
  return waiting ? undefined : problem;
}
