import { useAppState, usePreference, useRuntime, useSession } from '@sugarhouse/client/state/hooks';
import { Suspense, useEffect, type ReactElement } from 'react';
import { Outlet } from 'react-router-dom';
import { ErrorState, Loading } from '@/components/ui/States';
import SignInPage from '@/pages/SignInPage';
import { Page } from './Page';
import { Sidebar } from './Sidebar';

/** Holds the pages back until this computer has had every record once, since half a log would show wrong totals. */
function AfterFirstSync({ accountId }: { accountId: string }): ReactElement {
  const runtime = useRuntime();
  const [hadAll, setHadAll] = usePreference(`has-synced/${accountId}`, false);
  const hasSynced = useAppState(({ sync }) => sync.lastSyncedAt !== null);
  const error = useAppState(({ sync }) => sync.error);
  useEffect(() => {
    if (hasSynced && !hadAll) setHadAll(true);
  }, [hasSynced, hadAll, setHadAll]);

  if (hadAll) return <Outlet />;
  return (
    <Page title="Planner">
      {error ? (
        <ErrorState
          title="Your records have not arrived yet"
          message="The planner needs the server once. After that it works offline too."
          onRetry={() => runtime.syncSoon()}
        />
      ) : (
        <Loading label="Fetching your maps and log…" />
      )}
    </Page>
  );
}

export function Shell(): ReactElement {
  const session = useSession();
  if (!session) return <SignInPage />;
  return (
    <div key={session.accountId} className="flex h-dvh max-sm:flex-col">
      <Sidebar session={session} />
      <div className="flex min-h-0 min-w-0 flex-1 flex-col">
        <Suspense
          fallback={
            <Page title="Planner">
              <Loading />
            </Page>
          }
        >
          <AfterFirstSync accountId={session.accountId} />
        </Suspense>
      </div>
    </div>
  );
}
