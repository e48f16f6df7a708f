import type { ShareView } from '@sugarhouse/client/sharing/useShare';
import { REPLACE_QUESTION, STOP_QUESTION } from '@sugarhouse/client/sharing/wording';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FileOutput from 'lucide-react-native/icons/file-output';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { loadQr } from '@/components/qr/loadQr';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm, showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { copyText } from '@/services/clipboard';
import { saveFile } from '@/services/files';
import { printHtml } from '@/services/print';

export function OtherWays({ share: { code, copy, sheet, file } }: { share: ShareView }): ReactElement {
  const { run } = useAction((job: () => Promise<void>) => job());
  const withSheet = (use: (html: string) => Promise<void>) => () =>
    run(async () => use(sheet!((await loadQr()).qrMarkup)));
  return (
    <Card title="Other ways">
      {code.state === 'link' && (
        <Row
          flat
          icon={Copy}
          title="Copy the link"
          subtitle="To send by text or email"
          onPress={() => run(() => copyText(code.link.url).then(() => showToast({ message: 'Link copied' })))}
        />
      )}
      {sheet && (
        <>
          <Row
            flat
            icon={Printer}
            title="Print a sheet"
            subtitle="Outline and code, for the wall"
            onPress={withSheet(printHtml)}
          />
          <Row
            flat
            icon={Download}
            title="Save the sheet"
            subtitle="To print somewhere else"
            onPress={withSheet((content) =>
              saveFile({ name: `${copy.map.name}.html`, mimeType: 'text/html', content }),
            )}
          />
        </>
      )}
      <Row
        flat
        icon={FileOutput}
        title="Send as a file"
        subtitle="The map as it is now"
        onPress={() => run(() => file().then(saveFile))}
      />
    </Card>
  );
}

export function LinkControls({ share }: { share: ShareView }): ReactElement {
  const replacing = useAction(async () => {
    if (!(await confirm({ ...REPLACE_QUESTION, icon: RefreshCw, danger: true }))) return;
    await share.replace();
    showToast({ message: 'The old code no longer works.' });
  });
  const stopping = useAction(async () => {
    if (!(await confirm({ ...STOP_QUESTION, icon: Link2Off, danger: true }))) return;
    await share.stop();
    showToast({ message: 'This map is no longer shared.' });
  });
  return (
    <ButtonRow>
      <Button
        label="Replace code"
        icon={RefreshCw}
        look="outline"
        grow={1}
        busy={replacing.isBusy}
        onPress={replacing.run}
      />
      <Button
        label="Stop sharing"
        icon={Link2Off}
        look="quietDanger"
        grow={1}
        busy={stopping.isBusy}
        onPress={stopping.run}
      />
    </ButtonRow>
  );
}
