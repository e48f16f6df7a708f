import type { Bom } from '@sugarhouse/client/bom/useBom';
import { bySeverity, verdictOf, type Finding } from '@sugarhouse/core/bom/check/finding';
import { costLines, costLineText } from '@sugarhouse/core/bom/list/itemText';
import type { Item } from '@sugarhouse/core/bom/list/materials';
import { byItem } from '@sugarhouse/core/bom/list/views';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { FindingCard } from './FindingCard';
import { ItemRow } from './ItemRow';

/** The views differ in their rows alone, so that one virtualised list shows them all. */
export interface BomRow {
  key: string;
  element: ReactElement;
}

const heading = (title: string): BomRow => ({ key: title, element: <SectionTitle title={title} /> });
export const note = (message: string): BomRow => ({
  key: 'note',
  element: <Banner tone="primary" message={message} />,
});

export function itemRows({ materials }: Bom, opener: (item: Item) => (() => void) | undefined): BomRow[] {
  const sums = (
    <Card title="Cost" testID="bom-sums">
      {costLines(materials).map((line) => (
        <Fact
          key={line.key}
          label={line.incomplete && line.cents !== null ? `${line.label} (incomplete)` : line.label}
          value={costLineText(line)}
        />
      ))}
    </Card>
  );
  return [
    ...byItem(materials).flatMap(({ title, items }) => [
      heading(title),
      ...items.map((item) => ({
        key: item.key,
        element: <ItemRow item={item} system={materials.system} onPress={opener(item)} />,
      })),
    ]),
    ...(materials.total.priced > 0 ? [{ key: 'sums', element: sums }] : []),
  ];
}

export function findingRows({ findings }: Bom, onShow: (finding: Finding) => void): BomRow[] {
  const passed = (
    <Banner
      tone="success"
      message="No problems found: every mainline reaches a tank or pump house, falls enough and is large enough."
    />
  );
  return [
    ...(verdictOf(findings).severity ? [] : [{ key: 'passed', element: passed }]),
    ...bySeverity(findings).flatMap((section) => [
      heading(section.title),
      ...section.findings.map((finding, index) => ({
        key: `${finding.kind}:${finding.place.featureIds[0]}:${index}`,
        element: <FindingCard finding={finding} onShow={() => onShow(finding)} />,
      })),
    ]),
  ];
}
