import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Article } from '@sugarhouse/core/knowledge/article';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { colors, radii, space } from '@/constants/theme';

/** The calculator's own result for one case, in the reader's units. */
export function ExampleCard({ example }: { example: NonNullable<Article['example']> }): ReactElement {
  const { given, results } = example[useUnits()];
  return (
    <Card title="Worked example" testID="worked-example">
      <View style={styles.facts}>
        {given.map((fact, place) => (
          <Fact key={place} {...fact} />
        ))}
      </View>
      <View style={[styles.facts, styles.results]}>
        {results.map((fact, place) => (
          <Fact key={place} {...fact} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm, paddingHorizontal: space.md },
  results: { paddingVertical: space.md, borderRadius: radii.control, backgroundColor: colors.tint },
});
