import type { ReactElement, ReactNode } from 'react';

interface Props {
  title?: string;
  action?: ReactNode;
  className?: string;
  testId?: string;
  children: ReactNode;
}

export function Card({ title, action, className = '', testId, children }: Props): ReactElement {
  return (
    <section data-testid={testId} className={`panel flex min-w-0 flex-col gap-4 p-4 sm:p-6 ${className}`}>
      {title && (
        <div className="flex flex-wrap items-center justify-between gap-3">
          <h2 className="text-lg font-bold">{title}</h2>
          {action}
        </div>
      )}
      {children}
    </section>
  );
}

/** Labels with their values, one to a line. */
export function Facts({ facts }: { facts: readonly { label: string; value: ReactNode }[] }): ReactElement {
  return (
    <dl className="divide-y divide-border">
      {facts.map(({ label, value }, index) => (
        <div key={index} className="flex justify-between gap-4 py-2">
          <dt className="min-w-0 text-muted wrap-anywhere">{label}</dt>
          <dd className="text-right font-semibold tabular-nums">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
