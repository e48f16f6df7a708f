import { usePastImports } from '@sugarhouse/client/imports/usePastImports';
import { FILE_HINT, importedDay, NOTHING_SAVED_YET, WHAT_IS_READ } from '@sugarhouse/client/imports/wording';
import { useIsOnline } from '@sugarhouse/client/state/hooks';
import type { PastImport } from '@sugarhouse/core/imports/protocol';
import { describeCounts } from '@sugarhouse/core/imports/wording';
import Banknote from 'lucide-react-native/icons/banknote';
import Barrel from 'lucide-react-native/icons/barrel';
import Droplet from 'lucide-react-native/icons/droplet';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUndo } from './useUndo';

const ICONS = [Droplet, Banknote, Barrel];

function PastImportRow({ past }: { past: PastImport }): ReactElement {
  const undo = useUndo(past);
  const isUndone = past.undoneAt !== null;
  return (
    <Row
      icon={FileSpreadsheet}
      tone={isUndone ? 'neutral' : undefined}
      title={past.fileName}
      subtitle={`${describeCounts(past)} · ${importedDay(past)}`}
      trailing={isUndone && <Chip label="Undone" />}
      action={
        !isUndone && (
          <Button
            label="Undo"
            spokenLabel={`Undo ${past.fileName}`}
            look="quietDanger"
            busy={undo.isBusy}
            onPress={undo.run}
          />
        )
      }
    />
  );
}

export function ImportStart(): ReactElement {
  const isOnline = useIsOnline();
  const { data: imports = [], error, refetch } = usePastImports();
  return (
    <>
      {!isOnline && (
        <Banner tone="warning" message="Importing needs signal, since the server reads the file." />
      )}
      <Card title="Bring in past seasons">
        <Text>{NOTHING_SAVED_YET}</Text>
        {WHAT_IS_READ.map(({ title, detail }, index) => (
          <Row key={title} flat icon={ICONS[index]} title={title} subtitle={detail} />
        ))}
        <Text variant="caption">{FILE_HINT}</Text>
      </Card>
      {error && isOnline && (
        <Banner
          tone="warning"
          message={`Your past imports did not load. ${error.message}`}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {imports.length > 0 && <SectionTitle title="Past imports" />}
      {imports.map((past) => (
        <PastImportRow key={past.id} past={past} />
      ))}
    </>
  );
}
