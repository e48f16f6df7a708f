import { downloadFile } from '@sugarhouse/client/browser/download';
import { useSeasonYears } from '@sugarhouse/client/log/useSeasonYears';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { Download, FileSpreadsheet, SearchX, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button, LinkButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useAction } from '@/hooks/useAction';

/** Saves the rows that the filters leave. */
export function ExportButton({
  name,
  count,
  write,
}: {
  name: string;
  count: number;
  write: () => string;
}): ReactElement {
  const saving = useAction(async () =>
    downloadFile({ name: `sugarhouse-${name}.csv`, mimeType: 'text/csv', content: write() }),
  );
  return (
    <Button label="Export CSV" icon={Download} look="outline" disabled={count === 0} onClick={saving.run} />
  );
}

/** An empty table: nothing logged, or nothing that the filters let through. */
export function NoRows({
  icon,
  noun,
  scope = 'all',
  isFiltered,
}: {
  icon: LucideIcon;
  noun: string;
  scope?: string;
  isFiltered?: boolean;
}): ReactElement {
  const { year, chooseYear } = useSeason();
  const earlier = useSeasonYears().find((other) => other < year);
  if (isFiltered)
    return (
      <EmptyState
        icon={SearchX}
        title={`No ${noun} match`}
        message="Change the search or the filters above."
      />
    );
  return (
    <EmptyState
      icon={icon}
      title={`No ${noun} ${scope === 'all' ? '' : `in ${scope} `}yet`}
      message="What you log on the phone shows here. Past seasons can come from a spreadsheet."
    >
      {scope !== 'all' && earlier && <Button label={`See ${earlier}`} onClick={() => chooseYear(earlier)} />}
      <LinkButton to="/import" label="Import a spreadsheet" icon={FileSpreadsheet} look="outline" />
    </EmptyState>
  );
}

/** A user's text on one line, and whole under the mouse. */
export const Clipped = ({ text }: { text: string }): ReactElement => (
  <span title={text} className="block max-w-64 truncate">
    {text}
  </span>
);
