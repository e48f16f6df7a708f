import { downloadAccountData } from '@sugarhouse/client/session/accountHooks';
import { useRuntime, useSession, useUnitsPreference } from '@sugarhouse/client/state/hooks';
import { useProfile } from '@sugarhouse/client/store/hooks';
import type { Session } from '@sugarhouse/core/accounts/session';
import { formatNumber } from '@sugarhouse/core/units/format';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { AccountIdentity } from '@/components/account/AccountIdentity';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { SignInAgainBanner } from '@/components/account/SignInAgainBanner';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { useSignOut } from '@/components/account/useSignOut';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';
import { saveFile } from '@/services/files';

const UNIT_OPTIONS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
] as const;
const UNIT_NAMES = { us: 'Gallons, pounds, feet and °F.', metric: 'Litres, kilograms, metres and °C.' };

function UnitsCard(): ReactElement {
  const [units, setUnits] = useUnitsPreference();
  return (
    <Card title="Units">
      <Segmented label="Units" options={UNIT_OPTIONS} value={units} onChange={setUnits} />
      <Text variant="caption">{UNIT_NAMES[units]} Switching changes no saved figure.</Text>
    </Card>
  );
}

function SignedInAccount({ session }: { session: Session }): ReactElement {
  const { navigate } = useNav();
  const runtime = useRuntime();
  const profile = useProfile();
  const [sheet, setSheet] = useState<'password' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);
  const signOut = useSignOut(session);
  const download = useAction(async () => {
    // The file is made from the server's copy, which must first have this device's latest records.
    await runtime.syncNow();
    await saveFile(await downloadAccountData(runtime.api));
  });

  return (
    <>
      <AccountIdentity session={session} producerName={profile?.producerName} />
      <SignInAgainBanner />
      <UnitsCard />
      <Card title="Your sugarhouse">
        <Row
          flat
          icon={Tag}
          title="Producer details"
          subtitle={
            profile &&
            `Name and address on labels · syrup from ${formatNumber(profile.minimumSyrupBrix, 2, 1)} Brix`
          }
          onPress={() => navigate('Producer')}
        />
        <Row
          flat
          icon={Smartphone}
          title="Devices"
          subtitle="See who is signed in, remove a lost phone"
          onPress={() => navigate('Devices')}
        />
        <Row flat icon={KeyRound} title="Change password" onPress={() => setSheet('password')} />
      </Card>
      <Card title="Your data">
        <Row
          flat
          icon={Download}
          title="Download all my data"
          subtitle={download.isBusy ? 'Preparing your file…' : 'Every record and upload, in one ZIP file'}
          onPress={() => download.run()}
        />
        <Row
          flat
          icon={Trash}
          tone="danger"
          title="Delete account"
          subtitle="From the server and this device"
          onPress={() => setSheet('delete')}
        />
      </Card>
      <Button label="Sign out" look="outline" icon={LogOut} onPress={signOut} />
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAccountSheet session={session} onClose={closeSheet} />}
    </>
  );
}

export default function AccountScreen(): ReactElement {
  const session = useSession();
  return (
    <Screen title="Account">
      {session ? (
        <SignedInAccount session={session} />
      ) : (
        <>
          <SignInPrompt
            title="Keep a log, and keep it safe"
            message="An account holds your loads, suppliers and barrels, and brings your maps to your other devices."
          />
          <UnitsCard />
        </>
      )}
    </Screen>
  );
}
