import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';

import type { Comparison } from '@/shared/domain/analysis/compare';
import type { PricedDeal } from '@/shared/domain/deal/evaluate';
import { useFormats } from '@/shared/lib/format/useFormats';
import { useT } from '@/shared/lib/i18n/useT';
import { useCardStyles } from '@/shared/ui/components/Card';
import { Icon } from '@/shared/ui/components/Icon';
import { Text } from '@/shared/ui/components/Text';
import { Column } from '@/shared/ui/layout/Row';
import { figureWidth, makeStyles, radius, size, space, useTheme } from '@/shared/ui/theme';

export type NamedDeal = PricedDeal & { id: string; name: string };

/** A column for each deal. Where the figures can't fit side by side, each row lists the deals. */
export function CompareTable({ deals, rows }: { deals: NamedDeal[]; rows: Comparison['rows'] }) {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const { card } = useCardStyles();
  const { textScale } = useTheme();
  const table = rows.map(({ name, cells }) => ({
    name,
    cells: cells.map(({ amount, cheapest }, index) => ({
      cheapest,
      owner: deals[index]?.name,
      text: formats.money(amount, deals[index]?.deal.currency),
    })),
  }));
  const inner = Math.min(useWindowDimensions().width, size.column) - 2 * (space.lg + space.sm);
  const widest = Math.max(
    ...table.flatMap(({ cells }) => cells.map(({ text }) => figureWidth(text))),
  );
  const spare = inner / deals.length - widest * textScale;
  const stacked = spare < space.md;
  const roomy = stacked || spare > size.header;
  const cell = [styles.cell, !stacked && styles.column, roomy && styles.roomy];

  return (
    <View testID="compare-table" style={[card, styles.table]}>
      <View style={!stacked && styles.columns}>
        {deals.map(({ id, name, deal }) => (
          <View key={id} testID="compare-column" style={[cell, styles.heading]}>
            <Text variant={roomy ? 'strong' : 'label'} numberOfLines={3}>
              {name}
            </Text>
            <Text variant="small" color="muted">
              {[t(`deal.types.${deal.type}`), t('common.months', { count: deal.termMonths })].join(
                roomy ? ' · ' : '\n',
              )}
            </Text>
          </View>
        ))}
      </View>
      {table.map(({ name, cells }) => (
        <Column key={name} gap="xs">
          <Text
            role="heading"
            aria-level={2}
            variant="caps"
            color="muted"
            style={[styles.rowName, roomy && styles.roomy]}
          >
            {t(`compare.rows.${name}`)}
          </Text>
          <View style={stacked ? styles.stack : styles.columns}>
            {cells.map(({ text, owner, cheapest }, index) => (
              <View
                key={index}
                accessible
                role="group"
                aria-label={t(cheapest ? 'compare.cheapestCell' : 'compare.cell', {
                  name: owner,
                  amount: text,
                })}
                testID={cheapest ? `cheapest-${name}` : undefined}
                style={[cell, styles.figure, cheapest && styles.cheapest]}
              >
                {stacked && (
                  <Text
                    variant="small"
                    color={cheapest ? 'good' : 'muted'}
                    numberOfLines={1}
                    style={styles.owner}
                  >
                    {owner}
                  </Text>
                )}
                <Text
                  variant={roomy ? 'strong' : 'label'}
                  color={cheapest ? 'good' : 'text'}
                  figures
                >
                  {text}
                </Text>
                <View style={styles.mark}>
                  {cheapest && <Icon icon={Check} color="good" size={size.smallIcon} />}
                </View>
              </View>
            ))}
          </View>
        </Column>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  table: { padding: space.sm },
  columns: { flexDirection: 'row', gap: space.xxs },
  stack: { gap: space.xxs },
  cell: { paddingHorizontal: space.xs, paddingVertical: space.sm, borderRadius: radius.input },
  column: { flex: 1 },
  roomy: { paddingHorizontal: space.sm },
  heading: { paddingBottom: 0 },
  rowName: { paddingHorizontal: space.xs },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  owner: { flexGrow: 1, flexBasis: size.largeTile * textScale },
  mark: { width: size.smallIcon },
  cheapest: { backgroundColor: colors.goodBackground },
}));
