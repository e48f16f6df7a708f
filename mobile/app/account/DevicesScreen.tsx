import { useDevices, useRemoveDevice } from '@sugarhouse/client/session/accountHooks';
import { useSession } from '@sugarhouse/client/state/hooks';
import type { Device } from '@sugarhouse/core/accounts/device';
import { formatDayAndTime, toLocalDateTime } from '@sugarhouse/core/units/dates';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { SignInAgainBanner } from '@/components/account/SignInAgainBanner';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { confirm, showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { QueryLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';

function lotCodesOf({ lotLetter }: Device): string {
  if (lotLetter === null) return 'Packs no barrels';
  return lotLetter ? `Lot codes end in ${lotLetter}` : 'Plain lot codes';
}

const lastUseOf = ({ isSignedIn, lastSeenAt }: Device): string =>
  `${isSignedIn ? 'Active' : 'Signed out, last active'} ${formatDayAndTime(toLocalDateTime(new Date(lastSeenAt)))}`;

function DeviceList({ thisDeviceId }: { thisDeviceId: string }): ReactElement {
  const devices = useDevices();
  const removal = useRemoveDevice();
  const remove = useAction(async ({ id, name }: Device) => {
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message:
        'It is signed out and stops syncing. Records already on it stay there. If someone else may know your password, change it too.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!isSure) return;
    await removal.mutateAsync(id);
    showToast({ message: `${name} removed` });
  });
  if (!devices.data) return <QueryLoading query={devices} />;

  const own = devices.data.find(({ id }) => id === thisDeviceId);
  const others = devices.data.filter((device) => device !== own);
  return (
    <>
      {own && (
        <Row
          icon={Smartphone}
          title={own.name}
          subtitle={lotCodesOf(own)}
          trailing={<Chip label="This device" tone="success" />}
        />
      )}
      {others.map((device) => (
        <Row
          key={device.id}
          icon={device.lotLetter === null ? Monitor : Smartphone}
          tone={device.isSignedIn ? 'primary' : 'neutral'}
          title={device.name}
          subtitle={`${lotCodesOf(device)}\n${lastUseOf(device)}`}
          action={
            <IconButton
              icon={Trash}
              label={`Remove ${device.name}`}
              look="quiet"
              onPress={() => remove.run(device)}
            />
          }
        />
      ))}
      <Text variant="caption">
        Each further phone adds its own letter to its lot codes, so two that pack with no signal never print
        the same one. Removing a phone frees its letter.
      </Text>
    </>
  );
}

export default function DevicesScreen(): ReactElement {
  const session = useSession();
  return (
    <Screen title="Devices">
      <SignInAgainBanner />
      {session ? (
        <DeviceList thisDeviceId={session.deviceId} />
      ) : (
        <SignInPrompt title="Sign in first" message="Then you can see and remove your account’s devices." />
      )}
    </Screen>
  );
}
