import { FieldFrame } from './FieldFrame';
import { Segmented, type SegmentedProps } from '../components/Segmented';

export function ChoiceField<Value extends string>({
  hint,
  ...choice
}: SegmentedProps<Value> & { hint?: string }) {
  return (
    <FieldFrame name={choice.name} label={choice.label} hint={hint}>
      <Segmented {...choice} />
    </FieldFrame>
  );
}
