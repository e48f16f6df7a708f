import type { FinishedImport } from '@sugarhouse/client/imports/useImportFlow';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { describeCounts } from '@sugarhouse/core/imports/wording';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useNav } from '@/navigation/hooks';
import { useUndo } from './useUndo';

export function ImportDone({
  finished,
  onAnother,
}: {
  finished: FinishedImport;
  onAnother: () => void;
}): ReactElement {
  const navigation = useNav();
  const { chooseYear } = useSeason();
  const undo = useUndo(finished, onAnother);
  function openSeason(): void {
    chooseYear(finished.year);
    navigation.navigate('Tabs', { screen: 'Log' }, { pop: true });
  }
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={`Imported ${describeCounts(finished)}`}
        message={finished.fileName}
      />
      <Button label={`Open the ${finished.year} season`} onPress={openSeason} />
      <Button label="Import another file" look="outline" onPress={onAnother} />
      <Button label="Undo" look="quietDanger" busy={undo.isBusy} onPress={undo.run} />
    </>
  );
}
