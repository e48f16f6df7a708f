import { useImportFlow } from '@sugarhouse/client/imports/useImportFlow';
import { describeOmissions, importLabel } from '@sugarhouse/client/imports/wording';
import { useSession } from '@sugarhouse/client/state/hooks';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { ImportDone } from '@/components/imports/ImportDone';
import { ImportStart } from '@/components/imports/ImportStart';
import { PreviewCards } from '@/components/imports/PreviewCards';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { confirmDiscard, useLeaveGuard } from '@/hooks/useLeaveGuard';
import { pickFile } from '@/services/pickFile';

const TITLE = 'Import';

function Importer(): ReactElement {
  const flow = useImportFlow();
  const { fileName, preview, error, finished } = flow;
  useLeaveGuard(flow.hasAnswers);
  const choose = useAction(async () => {
    const file = await pickFile();
    if (file) await flow.choose(file.name, file.blob);
  });
  const cancel = useAction(async () => {
    if (!flow.hasAnswers || (await confirmDiscard())) flow.reset();
  });

  if (finished) {
    return (
      <Screen key="done" title={TITLE}>
        <ImportDone finished={finished} onAnother={flow.reset} />
      </Screen>
    );
  }
  if (!preview) {
    const label = fileName ? 'Choose another file' : 'Choose a file';
    return (
      <Screen
        key="start"
        title={TITLE}
        footer={<Button label={label} icon={FileSpreadsheet} onPress={choose.run} />}
      >
        {fileName === undefined ? (
          <ImportStart />
        ) : error ? (
          <ErrorState title="That file was not read" message={error.message} onRetry={error.retry} />
        ) : (
          <LoadingState label={`Reading ${fileName}…`} />
        )}
      </Screen>
    );
  }

  const status = flow.isUpdating ? 'Updating the preview…' : (flow.obstacle ?? describeOmissions(preview));
  const footer = (
    <>
      {error ? (
        <Banner
          tone="danger"
          message={error.message}
          action={error.retry && { label: 'Try again', onPress: error.retry }}
        />
      ) : (
        status !== '' && (
          <Text variant="label" center aria-live="polite">
            {status}
          </Text>
        )
      )}
      <ButtonRow>
        <Button label="Cancel" look="outline" grow={1} disabled={flow.isImporting} onPress={cancel.run} />
        <Button
          label="Import"
          spokenLabel={importLabel(preview)}
          grow={2}
          busy={flow.isImporting}
          disabled={!flow.canImport}
          onPress={flow.runImport}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen key="preview" title={TITLE} footer={footer}>
      <PreviewCards fileName={fileName ?? ''} preview={preview} answering={flow} />
    </Screen>
  );
}

export default function ImportSeasonsScreen(): ReactElement {
  const session = useSession();
  if (session) return <Importer key={session.accountId} />;
  return (
    <Screen title={TITLE}>
      <SignInPrompt
        title="Sign in to import"
        message="Your past seasons go into your log, which needs a free account."
      />
    </Screen>
  );
}
