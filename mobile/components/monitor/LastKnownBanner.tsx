import type { Loaded } from '@sugarhouse/client/monitoring/queries';
import { useIsOnline } from '@sugarhouse/client/state/hooks';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';

/** Says that what follows is the last that was heard. With no signal at all, the screen's frame says so already. */
export function LastKnownBanner({ query }: { query: Omit<Loaded<unknown>, 'data'> }): ReactNode {
  const isOnline = useIsOnline();
  if (!query.error || !isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={`${query.error.message} This is the last that was heard.`}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}
