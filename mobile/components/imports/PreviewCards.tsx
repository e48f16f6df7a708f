import type { Answering } from '@sugarhouse/client/imports/useImportFlow';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { BalanceChange, ImportPreview } from '@sugarhouse/core/imports/protocol';
import {
  describeAfter,
  describeBefore,
  describeCounts,
  describePlace,
  describeTotals,
  noteLists,
  openQuestions,
} from '@sugarhouse/core/imports/wording';
import { formatCents, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS, type UnitSystem } from '@sugarhouse/core/units/measures';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DecisionField, QuestionField } from './DecisionField';
import { ListCard } from './ListCard';
import { TableCard } from './TableCard';

function headlineFacts(preview: ImportPreview, system: UnitSystem): { label: string; value: string }[] {
  const { loads, gallons, averageBrix, barrels, netLb, payments, paidCents } = preview;
  return [
    loads > 0 && { label: 'Sap', value: formatMeasure(gallons, GALLONS, system) },
    averageBrix !== null && { label: 'Average Brix', value: formatNumber(averageBrix, 2, 1) },
    barrels > 0 && { label: 'Syrup', value: formatMeasure(netLb, POUNDS, system) },
    payments > 0 && { label: 'Paid', value: formatCents(paidCents) },
  ].filter((fact) => fact !== false);
}

const BalanceLine = ({ balance }: { balance: BalanceChange }): ReactElement => (
  <View accessible>
    <Row
      flat
      title={balance.name}
      subtitle={balance.isNew ? describeBefore(balance) : `Before: ${describeBefore(balance)}`}
      {...(balance.afterCents === null
        ? { trailing: <Chip label={describeAfter(balance)} tone="warning" /> }
        : { value: describeAfter(balance) })}
    />
    {balance.remarks.length > 0 && <Text variant="caption">{balance.remarks.join(' ')}</Text>}
  </View>
);

interface Props {
  fileName: string;
  preview: ImportPreview;
  answering: Answering;
}

export function PreviewCards({ fileName, preview, answering }: Props): ReactElement {
  const system = useUnits();
  const lists = useMemo(() => noteLists(preview), [preview]);
  const open = openQuestions(preview).length;
  return (
    <>
      <HeroCard
        live
        label="To import"
        figure={
          describeCounts(preview).replace(/(\d) /g, '$1\u00A0') || (open > 0 ? 'Nothing yet' : 'Nothing new')
        }
        caption={fileName}
        facts={headlineFacts(preview, system)}
        testID="import-totals"
      />
      <ListCard
        form
        title="Questions"
        action={
          open > 0 ? (
            <Chip label={`${open} to answer`} tone="warning" />
          ) : (
            <Chip label="Answered" tone="success" />
          )
        }
        items={preview.questions}
        first={30}
        renderItem={(question) => (
          <QuestionField key={question.id} decision={question} answering={answering} />
        )}
      />
      <ListCard
        title="Balances after the import"
        items={preview.balances}
        first={20}
        renderItem={(balance, index) => <BalanceLine key={index} balance={balance} />}
      />
      <ListCard
        title="Seasons"
        items={preview.seasons}
        first={12}
        renderItem={(season) => (
          <Row
            key={season.year}
            flat
            title={String(season.year)}
            subtitle={describeTotals(season, system).join('\n')}
          />
        )}
      />
      {lists.map(({ title, notes, isWarning }) => (
        <ListCard
          key={title}
          title={title}
          action={<Chip label={formatNumber(notes.length)} tone={isWarning ? 'warning' : 'neutral'} />}
          items={notes}
          first={isWarning ? 8 : 3}
          renderItem={(note, index) => (
            <View key={index} accessible>
              <Text variant="label">{describePlace(note)}</Text>
              <Text>{note.message}</Text>
            </View>
          )}
        />
      ))}
      <ListCard
        title="Names that are new to your log"
        items={preview.names}
        first={10}
        renderItem={(name) => <DecisionField key={name.id} decision={name} answering={answering} />}
      />
      {preview.tables.map((table) => (
        <TableCard key={table.id} table={table} answering={answering} />
      ))}
    </>
  );
}
