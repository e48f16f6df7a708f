import { usePastImports, useUndoImport } from '@sugarhouse/client/imports/usePastImports';
import { importedDay, undoQuestion } from '@sugarhouse/client/imports/wording';
import type { PastImport } from '@sugarhouse/core/imports/protocol';
import { describeCounts } from '@sugarhouse/core/imports/wording';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { confirm, showToast } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { TitledTable } from './TitledTable';

interface Props {
  onUndone: () => void;
}

function UndoButton({ past, onUndone }: Props & { past: PastImport }): ReactElement {
  const undoImport = useUndoImport();
  const undo = useAction(async () => {
    if (!(await confirm(undoQuestion(past)))) return;
    await undoImport(past.id);
    showToast({ message: 'Import undone' });
    onUndone();
  });
  if (past.undoneAt !== null) return <Chip label="Undone" />;
  return (
    <Button
      label="Undo"
      aria-label={`Undo ${past.fileName}`}
      look="quietDanger"
      busy={undo.isBusy}
      onClick={undo.run}
    />
  );
}

export function PastImports({ onUndone }: Props): ReactElement {
  const { data = [], error, refetch } = usePastImports();
  if (error) {
    const action = { label: 'Try again', onClick: () => void refetch() };
    return (
      <Banner tone="warning" message={`Your past imports did not load. ${error.message}`} action={action} />
    );
  }
  return (
    <TitledTable
      label="Past imports"
      rows={data}
      columns={[
        { title: 'File', cell: ({ fileName }) => fileName },
        { title: 'Added', cell: describeCounts },
        { title: 'Imported', cell: importedDay },
        {
          title: 'Undo',
          numeric: true,
          cell: (past) => <UndoButton key={past.id} past={past} onUndone={onUndone} />,
        },
      ]}
    />
  );
}
