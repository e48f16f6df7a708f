import { useReadError } from '@sugarhouse/client/store/hooks';
import type { Tone } from '@sugarhouse/client/theme/tokens';
import { formatNumber } from '@sugarhouse/core/units/format';
import { CircleAlert, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { toneStyle } from './tones';

const CENTRED = 'mx-auto flex max-w-md flex-col items-center gap-3 px-4 py-12 text-center';

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyProps): ReactElement {
  return (
    <div role={tone === 'danger' ? 'alert' : undefined} className={CENTRED}>
      <span style={toneStyle(tone)} className="grid size-16 place-items-center rounded-row">
        <Icon size={30} />
      </span>
      <h2 className="text-lg font-bold">{title}</h2>
      {message && <p className="text-muted">{message}</p>}
      {children && <div className="mt-2 flex flex-wrap justify-center gap-3">{children}</div>}
    </div>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState icon={CircleAlert} tone="danger" title={title} message={message}>
      <Button label="Try again" onClick={onRetry} />
    </EmptyState>
  );
}

export const Loading = ({ label = 'Loading…' }: { label?: string }): ReactElement => (
  <div role="status" className={`${CENTRED} text-muted`}>
    <LoaderCircle size={30} className="animate-spin text-primary" />
    {label}
  </div>
);

/** Stands in for records that a store hook has not given yet, and says so if they cannot be read. */
export function RecordsLoading(): ReactElement {
  const { message, retry } = useReadError();
  return message ? (
    <ErrorState title="Your records did not open" message={message} onRetry={retry} />
  ) : (
    <Loading />
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.floor(fraction * 100);
  return (
    <div className="min-w-0 flex-1 space-y-2">
      <p className="font-semibold wrap-anywhere">{`${label}… ${formatNumber(percent)} %`}</p>
      <div
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        className="h-2 rounded-full bg-track"
      >
        <div style={{ width: `${percent}%` }} className="h-full rounded-full bg-primary transition-[width]" />
      </div>
    </div>
  );
}
