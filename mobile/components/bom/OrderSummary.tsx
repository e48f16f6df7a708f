import type { Bom } from '@sugarhouse/client/bom/useBom';
import { SEVERITY_TONES } from '@sugarhouse/client/bom/wording';
import { verdictOf } from '@sugarhouse/core/bom/check/finding';
import {
  costLines,
  costLineText,
  incompleteText,
  mainlineFeet,
  scopeText,
} from '@sugarhouse/core/bom/list/itemText';
import { formatCents, formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { ACRES, FEET } from '@sugarhouse/core/units/measures';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/HeroCard';
import { StatGrid, StatTile } from '@/components/ui/StatTile';

/** The cost once anything has a price, and until then the size of the order. */
function Hero({ materials }: Pick<Bom, 'materials'>): ReactElement {
  const { total, items } = materials;
  if (total.priced === 0) {
    const count = formatCount(items.filter(({ packs }) => packs > 0).length, 'item');
    return (
      <HeroCard
        testID="bom-total"
        label="To order"
        figure={count}
        caption="Tap an item to enter its price."
      />
    );
  }
  const facts = costLines(materials)
    .filter(({ key }) => key !== 'total' && key !== 'tubing')
    .map((line) => ({ label: line.label.replace('Tubing per', 'Per'), value: costLineText(line) }));
  return (
    <HeroCard
      testID="bom-total"
      label={total.unpriced > 0 ? 'Total so far' : 'Total'}
      figure={formatCents(total.cents)}
      caption={incompleteText(total) || scopeText(materials)}
      facts={facts}
    />
  );
}

export function OrderSummary({
  bom: { materials, findings },
  onCheck,
}: {
  bom: Bom;
  onCheck: () => void;
}): ReactElement {
  const { taps, existingTaps, acres, system, purpose } = materials;
  const { severity, text } = verdictOf(findings);
  const feet = mainlineFeet(materials);
  return (
    <>
      <Hero materials={materials} />
      {purpose === 'build' && (
        <StatGrid>
          <StatTile
            icon={Trees}
            value={formatCount(taps, existingTaps > 0 ? 'new tap' : 'tap')}
            label={`${formatMeasure(feet, FEET, system)} of mainline`}
            caption={
              existingTaps > 0
                ? `${formatNumber(existingTaps)} existing left out`
                : acres > 0
                  ? formatMeasure(acres, ACRES, system)
                  : undefined
            }
          />
          <StatTile
            icon={severity ? TriangleAlert : CircleCheck}
            tone={severity ? SEVERITY_TONES[severity] : 'success'}
            value={text}
            label="Design check"
            caption={severity ? 'Tap to review' : undefined}
            onPress={onCheck}
          />
        </StatGrid>
      )}
    </>
  );
}
