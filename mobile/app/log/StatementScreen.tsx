import { useDealings } from '@sugarhouse/client/log/useSuppliers';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import { buildStatement, type Dealings } from '@sugarhouse/core/log/statement';
import { renderStatementPage } from '@sugarhouse/core/log/statementPage';
import { wordEntry, wordStatement } from '@sugarhouse/core/log/statementText';
import Link from 'lucide-react-native/icons/link';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, useState, type ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { SeasonPicker } from '@/components/log/SeasonPicker';
import { StatementLineRow } from '@/components/log/StatementLineRow';
import { StatementLinkSheet } from '@/components/log/StatementLinkSheet';
import { Unopened } from '@/components/log/Unopened';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListScreen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useParams } from '@/navigation/hooks';
import { printHtml } from '@/services/print';

function StatementScreen(): ReactElement {
  const dealings = useDealings(useParams<'Statement'>().supplierId);
  return dealings ? <Statement dealings={dealings} /> : <Unopened title="Statement" record={dealings} />;
}

/** The supplier's web page, word for word, from this device's records. */
function Statement({ dealings }: { dealings: Dealings }): ReactElement {
  const isReadOnly = useIsReadOnly();
  const { year } = useSeason();
  const statement = useMemo(() => buildStatement(dealings, year), [dealings, year]);
  const text = wordStatement(statement);
  const facts = [
    ...text.sap,
    ['Opening balance', text.opening],
    ...text.money,
    ['Closing balance', text.closing],
  ] as const;
  const [isSharing, setSharing] = useState(false);
  const print = useAction(() => printHtml(renderStatementPage(statement)));

  return (
    <ListScreen
      testID="statement"
      title="Statement"
      eyebrow={dealings.supplier.name}
      actions={<SeasonPicker />}
      items={statement.entries}
      keyOf={({ record }) => record.id}
      renderItem={({ item }) => <StatementLineRow line={wordEntry(item, statement)} />}
      footer={
        isReadOnly ? undefined : (
          <ButtonRow>
            <Button
              label="Print"
              icon={Printer}
              look="outline"
              grow={1}
              busy={print.isBusy}
              onPress={print.run}
            />
            <Button label="Share link" icon={Link} grow={2} onPress={() => setSharing(true)} />
          </ButtonRow>
        )
      }
    >
      <HeroCard
        label={text.balanceLabel}
        figure={text.balance}
        caption={`${text.buyer}\n${text.rate}`.trim()}
      />
      {text.caveat && <Banner tone="warning" message={text.caveat} />}
      <Card title={text.title}>
        {facts.map(([label, value]) => (
          <Fact key={label} label={label} value={value} />
        ))}
      </Card>
      {statement.entries.length > 0 && <SectionTitle title="Loads and payments" />}
      {isSharing && <StatementLinkSheet statement={statement} onClose={() => setSharing(false)} />}
    </ListScreen>
  );
}

export default behindAccount('Statement', StatementScreen);
