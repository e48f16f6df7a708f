import type { OpenedRecord } from '@sugarhouse/client/log/useOpenedRecord';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';

export type Changes = Omit<OpenedRecord<unknown>, 'opened'>;

/** Warns that the record in a form is no longer the stored one. */
export function ChangedElsewhere({ since, reopen }: Changes): ReactElement | null {
  if (since === 'deleted')
    return <Banner tone="warning" message="This was deleted while you had it open. Saving brings it back." />;
  return (
    since && (
      <Banner
        tone="warning"
        message="This was changed while you had it open. Saving an edit replaces that change."
        action={{ label: 'Show it', onPress: reopen }}
      />
    )
  );
}
