import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type ColorName, figureWidth, makeStyles, radius, size, space, useTheme } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface TableRow {
  key: string;
  /** The row's name, then its figures. */
  cells: string[];
  strong?: boolean;
  /** Set on a row that opens to show more rows. */
  expanded?: boolean;
  onPress?: () => void;
}

/** Where its columns can't fit, each row lists its figures one under another. It never scrolls sideways. */
export function Table({
  headers,
  rows,
  testID,
}: {
  headers: string[];
  rows: TableRow[];
  testID?: string;
}) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * space.lg);
  const opens = rows.some((row) => row.expanded !== undefined);
  const widths = headers.map((header, column) => {
    const texts = [...header.split(' '), ...rows.map(({ cells }) => cells[column] ?? '')];
    return (
      Math.max(...texts.map(figureWidth)) * textScale +
      (column === 0 && opens ? size.smallIcon : space.xs)
    );
  });
  const stacked = widths.reduce((total, column) => total + column, 2 * space.sm) > width;

  const renderCells = ({ cells, strong, expanded }: Omit<TableRow, 'key'>, color?: ColorName) =>
    cells.map((cell, column) => (
      <View key={column} style={[styles.cell, !stacked && { flexGrow: 1, width: widths[column] }]}>
        {column === 0 && opens && (
          <View style={styles.chevron}>
            {expanded !== undefined && (
              <Icon icon={expanded ? ChevronDown : ChevronRight} size={size.smallIcon} />
            )}
          </View>
        )}
        {stacked && (
          <Text variant={column === 0 ? 'label' : 'small'} color={column === 0 ? 'text' : 'muted'}>
            {column === 0 && opens ? '' : `${headers[column]} `}
          </Text>
        )}
        <Text
          variant={strong || (stacked && column === 0) ? 'label' : 'small'}
          color={color}
          figures
          style={column > 0 && styles.figure}
        >
          {cell}
        </Text>
      </View>
    ));

  return (
    <View
      testID={testID}
      style={styles.table}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {!stacked && (
        <View aria-hidden style={[styles.row, styles.columns, styles.header]}>
          {renderCells({ cells: headers, strong: true }, 'onNavy')}
        </View>
      )}
      {rows.map(({ key, onPress, ...row }, index) => {
        const shared = {
          'aria-label': row.cells.map((cell, column) => `${headers[column]} ${cell}`).join(', '),
          style: [styles.row, !stacked && styles.columns, index % 2 === 1 && styles.stripe],
          children: renderCells(row),
        };
        return onPress ? (
          <Tappable key={key} aria-expanded={row.expanded} onPress={onPress} {...shared} />
        ) : (
          <View key={key} accessible role="group" {...shared} />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: {
    borderRadius: radius.input,
    borderWidth: size.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  row: { padding: space.sm },
  columns: { flexDirection: 'row', alignItems: 'center' },
  header: { backgroundColor: colors.navy },
  stripe: { backgroundColor: colors.stripe },
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  chevron: { width: size.smallIcon },
  figure: { marginLeft: 'auto', textAlign: 'right' },
}));
