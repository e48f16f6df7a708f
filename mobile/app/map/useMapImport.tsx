import { openMapFile, saveImport } from '@sugarhouse/client/maps/mapActions';
import { useRuntime, useUnits } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import type { MapFile } from '@sugarhouse/core/maps/files/readMapFile';
import { lineFigures } from '@sugarhouse/core/maps/lineFigures';
import { formatContents, formatLength } from '@sugarhouse/core/maps/wording';
import type { MapDocument, WoodsMap } from '@sugarhouse/core/records/map';
import { formatCount } from '@sugarhouse/core/units/format';
import { useState, type ReactElement } from 'react';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { pickFile } from '@/services/pickFile';

const MOST_FINDINGS = 30;

function Preview({ document, findings }: MapFile): ReactElement {
  const units = useUnits();
  const lengthM = document.lines.reduce((sum, line) => sum + lineFigures(line).lengthM, 0);
  const length = lengthM > 0 ? `\n${formatLength(lengthM, units)} of line in all` : '';
  return (
    <>
      <Row
        flat
        leading={<MapThumbnail document={document} />}
        title={document.map.name}
        subtitle={formatContents(document) + length}
      />
      {findings.length === 0 && <Banner tone="success" message="The whole file was read." />}
      {findings.slice(0, MOST_FINDINGS).map(({ message }, index) => (
        <Banner key={index} tone="warning" message={message} />
      ))}
      {findings.length > MOST_FINDINGS && (
        <Text variant="caption">And {formatCount(findings.length - MOST_FINDINGS, 'more note')}.</Text>
      )}
    </>
  );
}

/** Picks a GPX, KML or GeoJSON file and shows what it holds before saving it, as a new map or onto `into`. */
export function useMapImport(
  onSaved: (document: MapDocument) => void,
  into?: WoodsMap,
): { start: () => void; isBusy: boolean; sheet: ReactElement | null } {
  const store = useOwnRecordStore();
  const { newId } = useRuntime();
  const [outcome, setOutcome] = useState<MapFile | Error | null>(null);
  const close = (): void => setOutcome(null);

  const picking = useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    setOutcome(await openMapFile(file, newId));
  });
  const saving = useAction(async ({ document }: MapFile) => {
    await saveImport(store, document, into);
    close();
    onSaved(document);
  });

  const footer =
    outcome instanceof Error ? (
      <Button label="Choose another file" busy={picking.isBusy} onPress={picking.run} />
    ) : (
      outcome && (
        <Button
          label={into ? 'Add to this map' : 'Import as a new map'}
          busy={saving.isBusy}
          onPress={() => saving.run(outcome)}
        />
      )
    );
  const sheet = outcome && (
    <Sheet title="Import a file" onClose={close} footer={footer}>
      {outcome instanceof Error ? (
        <Banner tone="danger" message={outcome.message} />
      ) : (
        <Preview {...outcome} />
      )}
    </Sheet>
  );
  return { start: picking.run, isBusy: picking.isBusy, sheet };
}
