import type { SiteEditor } from '@sugarhouse/client/monitoring/siteEditor';
import { useSingleRun } from '@sugarhouse/client/state/useSingleRun';
import { consentSchema, type Consent, type SiteSetup } from '@sugarhouse/core/monitoring/protocol';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAction } from '@/hooks/useAction';

interface SheetProps {
  consent: Consent | null;
  editor: SiteEditor;
  onClose: () => void;
}

function ConsentSheet({ consent, editor, onClose }: SheetProps): ReactElement {
  const [publicName, setPublicName] = useState(consent?.publicName ?? '');
  const [showsNames, setShowsNames] = useState(consent?.showsNames ?? false);
  const [wasTried, setTried] = useState(false);
  const [failure, setFailure] = useState<Error>();
  const { data, error } = consentSchema.safeParse({ publicName, showsNames });
  const save = useSingleRun(
    async () => {
      setTried(true);
      if (data) await editor.setConsent(data).then(onClose);
    },
    (reason) => setFailure(reason as Error),
  );

  return (
    <Sheet
      title="Show to guests"
      onClose={onClose}
      isDirty={publicName !== (consent?.publicName ?? '')}
      footer={
        <>
          {failure && <Banner tone="danger" message={`Not saved. ${failure.message}`} />}
          <Button label={consent ? 'Save' : 'I consent'} busy={save.isBusy} onPress={save.run} />
        </>
      }
    >
      <TextField
        label="Name that guests see"
        placeholder="A Vermont hillside"
        value={publicName}
        onChangeText={setPublicName}
        error={wasTried ? error?.issues[0]?.message : undefined}
      />
      <ToggleRow
        label="Show my names"
        hint="For lines, pins, areas and sensors. Off, they read Line 1, Tank 1."
        value={showsNames}
        onChange={setShowsNames}
      />
      <Row
        flat
        icon={Eye}
        tone="warning"
        title="Anyone will see"
        subtitle="This site’s readings, live and past, and its map with the terrain around it. The map shows exactly where your woods are, follows your edits, and can be copied."
      />
      <Row
        flat
        icon={EyeOff}
        tone="success"
        title="No one will see"
        subtitle="Your account or email, your log, suppliers and barrels, your notes, alert rules, other maps, or pins of the type Other."
      />
    </Sheet>
  );
}

/** The owner's say in whether the operator may publish a site. */
export function ConsentCard({ setup, editor }: { setup: SiteSetup; editor: SiteEditor }): ReactElement {
  const { consent, isPublished } = setup;
  const [isOpen, setOpen] = useState(false);
  const withdraw = useAction(async () => {
    await editor.setConsent(null);
    showToast({ message: 'This site is private.' });
  });
  return (
    <Card title="Show to guests">
      {consent ? (
        <Banner
          tone={isPublished ? 'success' : 'info'}
          icon={Eye}
          message={
            isPublished
              ? `Guests see this site as “${consent.publicName}”.`
              : `You have consented. Guests will see “${consent.publicName}” once whoever runs the server publishes it.`
          }
        />
      ) : (
        <Text variant="caption">
          This site is private. With your consent, whoever runs the server can show it to people who are
          learning to monitor their own woods. You can take that back at any time.
        </Text>
      )}
      <Button
        label={consent ? 'Change what guests see' : 'Offer this site'}
        look="outline"
        onPress={() => setOpen(true)}
      />
      {consent && (
        <Button
          label="Withdraw my consent"
          look="quietDanger"
          busy={withdraw.isBusy}
          onPress={withdraw.run}
        />
      )}
      {isOpen && <ConsentSheet consent={consent} editor={editor} onClose={() => setOpen(false)} />}
    </Card>
  );
}
