import type { TablePicture } from '@sugarhouse/core/calculators/pictures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';

export function TableView({ title, caption, columns, rows, marked }: TablePicture): ReactElement {
  return (
    <>
      <Text variant="strong">{title}</Text>
      <View role="table" aria-label={title}>
        <View role="row" style={styles.row}>
          {['Size', ...columns].map((heading, index) => (
            <Text
              key={index}
              role="columnheader"
              variant="label"
              center
              style={styles.cell}
              maxFontSizeMultiplier={1.3}
            >
              {heading}
            </Text>
          ))}
        </View>
        {rows.map(({ heading, cells }, row) => (
          <View key={heading} role="row" style={[styles.row, row === marked?.row && styles.markedRow]}>
            <Text
              role="rowheader"
              variant="label"
              center
              color={colors.ink}
              style={styles.cell}
              maxFontSizeMultiplier={1.3}
            >
              {heading}
            </Text>
            {cells.map((cell, column) => {
              const isMarked = row === marked?.row && column === marked.column;
              return (
                <Text
                  key={column}
                  role="cell"
                  aria-label={isMarked ? `${cell}, your line` : undefined}
                  variant={isMarked ? 'label' : 'caption'}
                  center
                  color={isMarked ? colors.onPrimary : colors.ink}
                  maxFontSizeMultiplier={1.3}
                  style={[styles.cell, isMarked && styles.markedCell]}
                >
                  {cell}
                </Text>
              );
            })}
          </View>
        ))}
      </View>
      <Text variant="caption">{caption}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radii.chip },
  cell: { flex: 1, paddingVertical: space.sm - 1 },
  markedRow: { backgroundColor: colors.tint },
  markedCell: { backgroundColor: colors.primary, borderRadius: radii.chip, overflow: 'hidden' },
});
