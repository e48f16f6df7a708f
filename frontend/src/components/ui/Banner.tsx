import type { Tone } from '@sugarhouse/client/theme/tokens';
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { toneStyle } from './tones';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface Props {
  tone?: Tone;
  icon?: LucideIcon;
  message: ReactNode;
  action?: { label: string; onClick: () => void };
  className?: string;
}

export function Banner({ tone = 'primary', icon, message, action, className = '' }: Props): ReactElement {
  const Icon = icon ?? ICONS[tone] ?? Info;
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      style={toneStyle(tone)}
      className={`flex min-h-12 shrink-0 items-center gap-3 rounded-control px-4 ${className}`}
    >
      <Icon size={18} className="shrink-0" />
      <p className="min-w-0 flex-1 py-2.5 wrap-anywhere">{message}</p>
      {action && (
        <button
          type="button"
          onClick={() => action.onClick()}
          className="min-h-12 min-w-12 shrink-0 font-bold underline underline-offset-4"
        >
          {action.label}
        </button>
      )}
    </div>
  );
}
