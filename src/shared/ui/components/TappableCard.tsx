import { useCardStyles } from './Card';
import { Tappable, type TappableProps } from './Tappable';

export function TappableCard({ style, ...rest }: TappableProps) {
  const styles = useCardStyles();
  return (
    <Tappable {...rest} style={[styles.card, rest['aria-checked'] && styles.selected, style]} />
  );
}
