import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Text } from './Text';

interface Props {
  label: string;
  figure: string;
  caption?: string;
  /** Smaller figures along the bottom. */
  facts?: readonly { label: string; value: string }[];
  /** Has a screen reader announce the figure as it changes. */
  live?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** The one figure that a screen is about. */
export function HeroCard({ label, figure, caption, facts, live, testID, children }: Props): ReactElement {
  return (
    <View style={styles.card} testID={testID}>
      <View aria-live={live ? 'polite' : undefined}>
        <Text variant="label" color={colors.onPrimaryMuted} style={styles.capitals}>
          {label}
        </Text>
        <Text variant="heroFigure" color={colors.onPrimary}>
          {figure}
        </Text>
        {caption ? <Text color={colors.onPrimaryMuted}>{caption}</Text> : null}
      </View>
      {facts && facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map((fact) => (
            <View key={fact.label} accessible style={styles.fact}>
              <Text variant="figure" color={colors.onPrimary}>
                {fact.value}
              </Text>
              <Text variant="caption" color={colors.onPrimaryMuted}>
                {fact.label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primary, borderRadius: radii.card, padding: space.gutter, gap: space.md },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.6 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    rowGap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: 'rgba(255, 255, 255, 0.18)',
  },
  fact: { flexGrow: 1 },
});
