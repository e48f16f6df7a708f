import type { Bom } from '@sugarhouse/client/bom/useBom';
import {
  costLines,
  costLineText,
  incompleteText,
  scopeText,
  titleOf,
} from '@sugarhouse/core/bom/list/itemText';
import { ClipboardList, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, Facts } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/States';
import { CustomItemDialog } from './CustomItemDialog';
import { DesignCheck } from './DesignCheck';
import { ItemDialog } from './ItemDialog';
import { ItemsTable } from './ItemsTable';
import { LinesTable } from './LinesTable';

const NOTHING_TO_BUY = {
  build: 'Only planned lines and pins are listed, not those marked existing.',
  reorder: 'Draw an area around the trees, or type a tap count on a line.',
};

/** The list, with its cost and the design check beside it. */
export function Order({ bom, isByLine }: { bom: Bom; isByLine: boolean }): ReactElement {
  const { materials, purchasing } = bom;
  const isBuild = materials.purpose === 'build';
  const [open, setOpen] = useState<{ key?: string; isCustom: boolean }>();
  const close = (): void => setOpen(undefined);
  const item = materials.items.find(({ key }) => key === open?.key);
  const empty = (
    <EmptyState icon={ClipboardList} title="Nothing to buy yet" message={NOTHING_TO_BUY[materials.purpose]} />
  );
  const incomplete = incompleteText(materials.total);

  return (
    <div className="grid items-start gap-5 @6xl:grid-cols-[minmax(0,1fr)_22rem]">
      <div className="min-w-0">
        {isByLine ? (
          <LinesTable bom={bom} empty={empty} />
        ) : (
          <ItemsTable
            bom={bom}
            empty={empty}
            onOpen={({ key, kind }) => setOpen({ key, isCustom: kind === 'custom' })}
          />
        )}
      </div>
      <div className="grid items-start gap-5 @2xl:@max-6xl:grid-cols-2">
        <Card title={titleOf(materials)} testId="bom-total">
          <p className="text-muted">
            {!isBuild && 'A year’s spouts and drops for every line: '}
            {scopeText(materials)}
          </p>
          {materials.total.priced > 0 ? (
            <>
              <Facts
                facts={costLines(materials).map((line) => ({ label: line.label, value: costLineText(line) }))}
              />
              {incomplete && <Banner tone="warning" message={incomplete} />}
            </>
          ) : (
            <Banner message="Type your dealer’s prices into the list to see the cost. Enter moves down the column." />
          )}
          {isBuild && !isByLine && (
            <Button
              label="Add your own item"
              icon={Plus}
              look="outline"
              onClick={() => setOpen({ isCustom: true })}
            />
          )}
        </Card>
        {isBuild && <DesignCheck bom={bom} />}
      </div>
      {open?.isCustom && (
        <CustomItemDialog
          mapId={bom.document.map.id}
          saved={purchasing.customItems.find(({ id }) => id === open.key)}
          onClose={close}
        />
      )}
      {item && !open?.isCustom && <ItemDialog bom={bom} item={item} onClose={close} />}
    </div>
  );
}
