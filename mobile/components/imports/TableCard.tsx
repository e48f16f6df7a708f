import type { Answering } from '@sugarhouse/client/imports/useImportFlow';
import type { TablePreview } from '@sugarhouse/core/imports/protocol';
import { describeAnswer, describeTable } from '@sugarhouse/core/imports/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { DecisionField } from './DecisionField';

/** How one table was understood, with every guess open to correction. */
export function TableCard({ table, answering }: { table: TablePreview; answering: Answering }): ReactElement {
  const [isEditing, setEditing] = useState(false);
  const title = describeTable(table);
  const decisions = [...table.guesses, ...table.columns];
  return (
    <Card title={title} form={isEditing}>
      {table.examples.map((example, index) => (
        <Text key={index} variant="caption">
          {example}
        </Text>
      ))}
      {decisions.map((decision) =>
        isEditing ? (
          <DecisionField key={decision.id} decision={decision} answering={answering} />
        ) : (
          <Fact key={decision.id} label={decision.label} value={describeAnswer(decision)} />
        ),
      )}
      <Button
        label={isEditing ? 'Done' : 'Correct this'}
        spokenLabel={`${isEditing ? 'Done' : 'Correct this'}: ${title}`}
        look="outline"
        onPress={() => setEditing(!isEditing)}
      />
    </Card>
  );
}
