import { CITATIONS, furtherReading, type CalculatorId } from '@sugarhouse/core/calculators/citations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function CitationCard({ id }: { id: CalculatorId }): ReactElement {
  const { source, confidence } = CITATIONS[id];
  const reading = furtherReading(id);
  return (
    <Card testID="citation">
      {reading && (
        <View accessible>
          <Text variant="label">Further reading in the producers’ manual</Text>
          <Text>{reading}</Text>
        </View>
      )}
      <View accessible>
        <Text variant="label">Source of the formula</Text>
        <Text>{source}</Text>
        <Text variant="caption">{confidence}</Text>
      </View>
    </Card>
  );
}
