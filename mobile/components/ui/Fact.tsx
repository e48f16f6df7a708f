import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, IS_TEXT_LARGE, space } from '@/constants/theme';
import { Text } from './Text';

/** A label and its value on one line, inside a card or sheet. */
export function Fact({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID?: string;
}): ReactElement {
  return (
    <View accessible style={styles.fact} testID={testID}>
      <Text color={colors.muted} style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: IS_TEXT_LARGE ? 'wrap' : 'nowrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto', maxWidth: IS_TEXT_LARGE ? '100%' : '65%', textAlign: 'right' },
});
