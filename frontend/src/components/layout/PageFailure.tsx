import { Signpost } from 'lucide-react';
import type { ReactElement } from 'react';
import { useRouteError } from 'react-router-dom';
import { LinkButton } from '@/components/ui/Button';
import { EmptyState, ErrorState } from '@/components/ui/States';
import { Page } from './Page';

export function PageFailure(): ReactElement {
  const { message } = useRouteError() as Error;
  return (
    <Page title="Planner">
      <ErrorState
        title="This page did not open"
        message={`Your records are safe. (${message})`}
        onRetry={() => location.reload()}
      />
    </Page>
  );
}

export const PageNotFound = (): ReactElement => (
  <Page title="Not found">
    <EmptyState icon={Signpost} title="There is no page at this address">
      <LinkButton to="/maps" label="Go to your maps" />
    </EmptyState>
  </Page>
);
