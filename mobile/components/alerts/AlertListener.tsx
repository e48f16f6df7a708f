import { checkForAlerts } from '@sugarhouse/client/monitoring/alertCheck';
import type { AlertNotice, AlertTarget } from '@sugarhouse/client/monitoring/pushChannel';
import { ALERT_CHECK_KEY, OWN_SOURCE_ID, sourceKey } from '@sugarhouse/client/monitoring/sourceIds';
import { useRuntime, useSession } from '@sugarhouse/client/state/hooks';
import { formatCount } from '@sugarhouse/core/units/format';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '@/components/ui/overlays';
import { useNav } from '@/navigation/hooks';
import { checkInBackground } from '@/services/backgroundAlerts';
import { pushChannel } from '@/services/pushChannel';

const CHECK_MS = 15_000;
const CHECK_WITHOUT_SITES_MS = 300_000;

/** Asks the server for fired alerts while the app runs, and opens the sensor when one is tapped. */
export function AlertListener(): null {
  const runtime = useRuntime();
  const navigation = useNav();
  const accountId = useSession()?.accountId;
  const open = useCallback(
    (target: AlertTarget) => navigation.navigate('Site', { sourceId: OWN_SOURCE_ID, ...target }),
    [navigation],
  );
  useEffect(() => pushChannel.onOpen(open), [open]);

  function showInApp(notices: AlertNotice[]): boolean {
    if (AppState.currentState !== 'active') return false;
    const { title, body, target } = notices[notices.length - 1]!;
    const others = notices.length > 1 ? ` (and ${formatCount(notices.length - 1, 'more alert')})` : '';
    showToast({
      tone: 'error',
      message: `${title}. ${body}${others}`,
      action: { label: 'Open', onPress: () => open(target) },
    });
    return true;
  }

  const { data: hasSites, refetch } = useQuery<boolean>({
    queryKey: [ALERT_CHECK_KEY, accountId],
    enabled: accountId !== undefined,
    refetchInterval: ({ state }) => (state.data === false ? CHECK_WITHOUT_SITES_MS : CHECK_MS),
    refetchIntervalInBackground: true,
    async queryFn() {
      const check = await checkForAlerts(runtime, pushChannel, showInApp);
      if (check.told > 0) void runtime.queryClient.invalidateQueries({ queryKey: sourceKey(OWN_SOURCE_ID) });
      return check.hasSites;
    },
  });

  useEffect(() => {
    if (!accountId) return;
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void refetch();
      void runtime.queryClient.invalidateQueries(
        { queryKey: sourceKey(OWN_SOURCE_ID) },
        { cancelRefetch: false },
      );
    });
    return () => foreground?.remove();
  }, [accountId, refetch, runtime]);

  const isWanted = accountId ? hasSites : false;
  useEffect(() => {
    // Where the system refuses, alerts still come while the app is open, which is all that Alert settings promises.
    if (isWanted !== undefined) checkInBackground(isWanted).catch(() => undefined);
  }, [isWanted]);
  return null;
}
