import { downloadFile } from '@sugarhouse/client/browser/download';
import { printHtml } from '@sugarhouse/client/browser/print';
import { qrMarkup } from '@sugarhouse/client/sharing/qrMarkup';
import type { ShareView } from '@sugarhouse/client/sharing/useShare';
import { describeShare, REPLACE_QUESTION, STOP_QUESTION } from '@sugarhouse/client/sharing/wording';
import { formatCount } from '@sugarhouse/core/units/format';
import { Check, Copy, FileOutput, Link2Off, Lock, Printer, RefreshCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Fields';
import { confirm, showToast } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';

export function ShareOptions({ share }: { share: ShareView }): ReactElement {
  const { code, copy, way, sheet, noteCount, withNotes } = share;
  const { seen, unseen } = describeShare(copy, way);
  const { run } = useAction(async (job: () => Promise<unknown>, done?: string) => {
    if ((await job()) !== false && done) showToast({ message: done });
  });
  const ifSure = (question: typeof STOP_QUESTION, job: () => Promise<void>) => async () =>
    (await confirm({ ...question, danger: true })) && job();

  return (
    <div className="grid gap-5">
      <Card title="What they will see">
        <ul className="space-y-2.5">
          {seen.map((text) => (
            <li key={text} className="flex gap-3">
              <Check size={20} className="shrink-0 text-primary" /> {text}
            </li>
          ))}
          <li className="flex gap-3 text-muted">
            <Lock size={20} className="shrink-0" /> {unseen}
          </li>
        </ul>
        {(noteCount > 0 || withNotes) && share.canChooseNotes && (
          <Checkbox
            label="Include pin notes"
            hint={formatCount(noteCount, 'note')}
            value={withNotes}
            onChange={(wanted) => run(() => share.chooseNotes(wanted))}
          />
        )}
        {code.state === 'link' && (
          <a href={code.link.url} target="_blank" rel="noreferrer" className="link wrap-anywhere">
            {code.link.url}
          </a>
        )}
      </Card>
      <Card title="Other ways">
        <div className="flex flex-wrap gap-3">
          {code.state === 'link' && (
            <Button
              label="Copy the link"
              icon={Copy}
              onClick={() => run(() => navigator.clipboard.writeText(code.link.url), 'Link copied')}
            />
          )}
          {sheet && (
            <Button
              label="Print a wall sheet"
              icon={Printer}
              look="outline"
              onClick={() => run(() => printHtml(sheet(qrMarkup)))}
            />
          )}
          <Button
            label="Save as a file"
            icon={FileOutput}
            look="outline"
            onClick={() => run(() => share.file().then(downloadFile))}
          />
        </div>
      </Card>
      {code.state === 'link' && (
        <div className="flex flex-wrap gap-3">
          <Button
            label="Replace code"
            icon={RefreshCw}
            look="outline"
            onClick={() => run(ifSure(REPLACE_QUESTION, share.replace), 'The old code no longer works.')}
          />
          <Button
            label="Stop sharing"
            icon={Link2Off}
            look="quietDanger"
            onClick={() => run(ifSure(STOP_QUESTION, share.stop), 'This map is no longer shared.')}
          />
        </div>
      )}
    </div>
  );
}
