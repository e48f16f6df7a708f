import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';

/** Stands in for a screen while its records load, or when the one that it is about (`record`) is null. */
export function Unopened({ title, record }: { title: string; record?: unknown }): ReactElement {
  return (
    <Screen title={title}>
      {record === null ? (
        <EmptyState
          icon={SearchX}
          title={`This ${title.toLowerCase()} is not here`}
          message="It was deleted, or has not reached this device yet."
        />
      ) : (
        <RecordsLoading />
      )}
    </Screen>
  );
}
