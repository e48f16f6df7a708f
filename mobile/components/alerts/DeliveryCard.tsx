import type { PushPermission } from '@sugarhouse/client/monitoring/pushChannel';
import { useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { CLOSED_APP_NOTE } from '@/services/backgroundAlerts';
import { pushChannel } from '@/services/pushChannel';

const IN_APP_ONLY = 'Alerts show only inside the app.';
const STATES: Record<PushPermission, string> = {
  granted: 'Notifications are on for this device.',
  unasked: `Notifications are off. ${IN_APP_ONLY}`,
  denied: `Notifications are blocked. Allow them in this device’s settings. ${IN_APP_ONLY}`,
  unavailable: `This browser has no notifications. ${IN_APP_ONLY}`,
};
/** It can be changed in the system's settings, which say nothing to the app. */
const RECHECK_MS = 3000;

/** Whether alerts can reach this device, and when they cannot. */
export function DeliveryCard(): ReactElement {
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: pushChannel.permission,
    refetchInterval: RECHECK_MS,
  });
  const register = useAction(() => pushChannel.register().then(() => refetch()));
  return (
    <Card title="How alerts reach you">
      {permission && (
        <Banner tone={permission === 'granted' ? 'success' : 'warning'} message={STATES[permission]} />
      )}
      {permission === 'unasked' && (
        <Button
          label="Turn on notifications"
          look="outline"
          icon={BellRing}
          busy={register.isBusy}
          onPress={register.run}
        />
      )}
      <Text variant="caption">{CLOSED_APP_NOTE}</Text>
    </Card>
  );
}
