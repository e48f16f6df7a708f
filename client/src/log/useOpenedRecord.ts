import type { RecordKind, RecordOf } from '@sugarhouse/core/records/record';
import { useState } from 'react';
import { useRecord } from '../store/hooks';

export interface OpenedRecord<Record> {
  /** As it was when the form opened. Undefined while loading; null if there is none. */
  opened: Record | null | undefined;
  /** What has become of it since, by sync or in another tab. */
  since: 'changed' | 'deleted' | null;
  /** Takes up the stored version. Key the form by `opened.rev`, so that it starts again. */
  reopen: () => void;
}

/** A record for a form. It holds still while the form is open, so that a sync never takes typed text away. */
export function useOpenedRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): OpenedRecord<RecordOf<Kind>> {
  const stored = useRecord(kind, id);
  const [held, hold] = useState<RecordOf<Kind>>();
  if (stored && stored.id !== held?.id) hold(stored);
  const opened = held?.id === id && held ? held : stored;
  let since: OpenedRecord<unknown>['since'] = null;
  if (opened && opened.rev !== stored?.rev) since = stored ? 'changed' : 'deleted';
  return { opened, since, reopen: () => hold(undefined) };
}
