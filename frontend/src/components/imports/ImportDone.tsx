import type { FinishedImport } from '@sugarhouse/client/imports/useImportFlow';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { describeCounts } from '@sugarhouse/core/imports/wording';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router-dom';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/States';

export function ImportDone({
  finished,
  onAnother,
}: {
  finished: FinishedImport;
  onAnother: () => void;
}): ReactElement {
  const navigate = useNavigate();
  const { chooseYear } = useSeason();
  function openSeason(): void {
    chooseYear(finished.year);
    void navigate('/season');
  }
  return (
    <Card>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={`Imported ${describeCounts(finished)}`}
        message={finished.fileName}
      >
        <Button label={`Open the ${finished.year} season`} onClick={openSeason} />
        <Button label="Import another file" look="outline" onClick={onAnother} />
      </EmptyState>
    </Card>
  );
}
