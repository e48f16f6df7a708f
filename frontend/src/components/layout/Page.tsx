import { useAppState, useIsOnline, useUnitsPreference } from '@sugarhouse/client/state/hooks';
import { CloudOff } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Segmented } from '@/components/ui/Fields';
import { useSignIn } from '@/hooks/useSignIn';
import { SyncBadge } from './SyncBadge';

const UNITS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
] as const;
const STRIP = 'rounded-none';

/** Why what the page shows may be behind the phone. */
function SyncStrip(): ReactElement | null {
  const isOnline = useIsOnline();
  const needsSignIn = useAppState(({ session }) => session.needsSignIn);
  const error = useAppState(({ sync }) => sync.error);
  const signIn = useSignIn();
  if (!isOnline) {
    const message =
      'Offline. You see what this computer last synced, and your changes upload when it is back.';
    return <Banner tone="warning" icon={CloudOff} message={message} className={STRIP} />;
  }
  if (needsSignIn) {
    const action = { label: 'Sign in', onClick: () => signIn.run('sign-in') };
    return (
      <Banner
        tone="warning"
        message="Sign in again to sync. Your changes are safe on this computer."
        action={action}
        className={STRIP}
      />
    );
  }
  return error ? (
    <Banner tone="warning" message={`${error} Sync tries again by itself.`} className={STRIP} />
  ) : null;
}

interface Props {
  title: string;
  /** A bar under the header. */
  tabs?: ReactNode;
  /** Gives the children the whole area, with no margins or scrolling. */
  fill?: boolean;
  children: ReactNode;
}

export function Page({ title, tabs, fill, children }: Props): ReactElement {
  const [units, setUnits] = useUnitsPreference();
  return (
    <>
      <title>{`${title} · Sugarhouse planner`}</title>
      <header className="on-green flex h-17 shrink-0 items-center gap-2 bg-primary px-4 sm:gap-3 sm:px-6">
        <h1 className="mr-auto truncate font-title text-lg font-bold text-on-primary sm:text-xl">{title}</h1>
        <SyncBadge />
        <div className="shrink-0">
          <Segmented label="Units" options={UNITS} value={units} onChange={setUnits} />
        </div>
      </header>
      <main className="flex min-h-0 flex-1 flex-col">
        <SyncStrip />
        {tabs}
        {fill ? (
          children
        ) : (
          <div
            role="region"
            aria-label="Page"
            tabIndex={0}
            className="relative flex-1 overflow-y-auto outline-none"
          >
            <div className="@container mx-auto flex max-w-360 flex-col gap-5 p-4 sm:p-6">{children}</div>
          </div>
        )}
      </main>
    </>
  );
}

/** Filters on the left, and `actions` on the right. */
export function Toolbar({ actions, children }: { actions?: ReactNode; children?: ReactNode }): ReactElement {
  return (
    <div className="flex flex-wrap items-center gap-3">
      {children}
      {actions && <div className="ml-auto flex flex-wrap gap-3">{actions}</div>}
    </div>
  );
}
