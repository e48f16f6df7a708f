import { useImportFlow, type ImportFlow } from '@sugarhouse/client/imports/useImportFlow';
import { describeOmissions, importLabel } from '@sugarhouse/client/imports/wording';
import type { ImportPreview } from '@sugarhouse/core/imports/protocol';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { ImportDone } from '@/components/imports/ImportDone';
import { ImportStart } from '@/components/imports/ImportStart';
import { PastImports } from '@/components/imports/PastImports';
import { Preview } from '@/components/imports/Preview';
import { Page } from '@/components/layout/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirmDiscard, LeaveGuard } from '@/components/ui/LeaveGuard';
import { Loading } from '@/components/ui/States';
import { useAction } from '@/hooks/useAction';

/** Stays in view above a long preview. */
function ActionBar({ flow, preview }: { flow: ImportFlow; preview: ImportPreview }): ReactElement {
  const cancel = useAction(async () => {
    if (!flow.hasAnswers || (await confirmDiscard())) flow.reset();
  });
  return (
    <div className="flex flex-wrap items-center gap-3 border-b border-border bg-card px-4 py-3 sm:px-6">
      <div className="mr-auto min-w-0">
        <h2 className="text-[17px] font-bold wrap-anywhere">{flow.fileName}</h2>
        <p role="status" className="text-muted">
          {flow.isUpdating
            ? 'Updating the preview…'
            : (flow.obstacle ?? (describeOmissions(preview) || 'Ready to import.'))}
        </p>
      </div>
      <Button label="Cancel" look="outline" disabled={flow.isImporting} onClick={cancel.run} />
      <Button
        label={importLabel(preview)}
        icon={Check}
        busy={flow.isImporting}
        disabled={!flow.canImport}
        onClick={flow.runImport}
      />
    </div>
  );
}

export default function ImportPage(): ReactElement {
  const flow = useImportFlow();
  const { fileName, preview, error, finished } = flow;
  const failure = error && (
    <Banner
      tone="danger"
      message={error.message}
      action={error.retry && { label: 'Try again', onClick: error.retry }}
    />
  );

  if (preview && !finished) {
    const bar = (
      <>
        <ActionBar flow={flow} preview={preview} />
        {failure}
      </>
    );
    return (
      <Page key="preview" title="Import" tabs={bar}>
        {flow.hasAnswers && <LeaveGuard />}
        <Preview preview={preview} answering={flow} />
      </Page>
    );
  }
  return (
    <Page key="start" title="Import">
      {failure}
      {finished ? (
        <ImportDone finished={finished} onAnother={flow.reset} />
      ) : fileName !== undefined && !error ? (
        <Loading label={`Reading ${fileName}…`} />
      ) : (
        <ImportStart onFile={flow.choose} />
      )}
      <PastImports onUndone={flow.reset} />
    </Page>
  );
}
