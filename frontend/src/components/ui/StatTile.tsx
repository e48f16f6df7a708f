import type { Tone } from '@sugarhouse/client/theme/tokens';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { toneStyle } from './tones';

interface Props {
  icon: LucideIcon;
  label: string;
  value: string;
  caption?: string;
  tone?: Tone;
  testId?: string;
}

export function StatTile({
  icon: Icon,
  label,
  value,
  caption,
  tone = 'primary',
  testId,
}: Props): ReactElement {
  return (
    <div data-testid={testId} className="panel flex items-start gap-4 p-5">
      <span style={toneStyle(tone)} className="grid size-11 shrink-0 place-items-center rounded-control">
        <Icon size={22} />
      </span>
      <div className="min-w-0">
        <p className="font-semibold text-muted">{label}</p>
        <p className="font-figure text-3xl font-bold wrap-anywhere">{value}</p>
        {caption && <p className="text-xs text-muted">{caption}</p>}
      </div>
    </div>
  );
}

export const StatGrid = ({ children }: { children: ReactNode }): ReactElement => (
  <div className="grid grid-cols-[repeat(auto-fit,minmax(min(16rem,100%),1fr))] gap-4">{children}</div>
);
