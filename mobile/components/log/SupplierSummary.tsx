import { useUnits } from '@sugarhouse/client/state/hooks';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import { latestOf } from '@sugarhouse/core/log/order';
import { formatRate } from '@sugarhouse/core/log/rates';
import type { Statement } from '@sugarhouse/core/log/statement';
import { describeUnvalued, formatRunningBalance, headlineOf } from '@sugarhouse/core/log/statementText';
import type { Load } from '@sugarhouse/core/records/load';
import { formatCents, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS } from '@sugarhouse/core/units/measures';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { HeroCard } from '@/components/ui/HeroCard';
import { useNav } from '@/navigation/hooks';
import { Shortcuts } from './Shortcuts';
import { StatementLinkSheet } from './StatementLinkSheet';

/** A supplier's balance, what can be sent to them, and their terms. */
export function SupplierSummary({
  statement,
  loads,
}: {
  statement: Statement;
  loads: readonly Load[];
}): ReactElement {
  const navigation = useNav();
  const isReadOnly = useIsReadOnly();
  const units = useUnits();
  const [isSharing, setSharing] = useState(false);
  const { supplier, year, sap, paidCents, balance, otherSeasonsCents } = statement;
  const headline = headlineOf(balance);
  const caveat = describeUnvalued(balance.unvaluedLoads);
  const lastLoad = latestOf(loads);
  return (
    <>
      <HeroCard
        testID="supplier-balance"
        label={headline.balanceLabel}
        figure={headline.balance}
        caption={
          otherSeasonsCents === 0
            ? undefined
            : `Includes ${formatRunningBalance(otherSeasonsCents)} from other seasons`
        }
        facts={[
          { label: `Sap in ${year}`, value: formatMeasure(sap.gallons, GALLONS, units) },
          { label: 'Value', value: formatCents(sap.valueCents) },
          { label: 'Paid', value: formatCents(paidCents) },
        ]}
      />
      {caveat && <Banner tone="warning" message={caveat} />}
      <Shortcuts
        items={[
          {
            label: 'Statement',
            icon: FileText,
            onPress: () => navigation.navigate('Statement', { supplierId: supplier.id }),
          },
          !isReadOnly && {
            label: 'Share link',
            spokenLabel: 'Share statement link',
            icon: Link,
            onPress: () => setSharing(true),
          },
          lastLoad !== undefined && {
            label: isReadOnly ? 'Last receipt' : 'Send receipt',
            icon: ReceiptText,
            onPress: () => navigation.navigate('Receipt', { loadId: lastLoad.id }),
          },
        ]}
      />
      <Card>
        <Fact label="Rate" value={formatRate(supplier.rate)} />
        {supplier.phone !== '' && <Fact label="Phone" value={supplier.phone} />}
        {supplier.email !== '' && <Fact label="Email" value={supplier.email} />}
      </Card>
      {isSharing && <StatementLinkSheet statement={statement} onClose={() => setSharing(false)} />}
    </>
  );
}
