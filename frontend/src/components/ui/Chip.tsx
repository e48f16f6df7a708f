import { useSyncState } from '@sugarhouse/client/store/hooks';
import type { Tone } from '@sugarhouse/client/theme/tokens';
import type { ReactElement } from 'react';
import { toneStyle } from './tones';

export const Chip = ({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement => (
  <span
    style={toneStyle(tone)}
    className="inline-block rounded-chip px-2 py-1 text-xs font-bold whitespace-nowrap"
  >
    {label}
  </span>
);

/** Marks a record that the server does not have yet. */
export function SyncChip({ recordId }: { recordId: string }): ReactElement | null {
  const state = useSyncState(recordId);
  if (state === 'refused') return <Chip label="Refused" tone="danger" />;
  return state === 'pending' ? <Chip label="Pending" tone="warning" /> : null;
}
