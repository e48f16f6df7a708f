import type { ShownFigure } from '@sugarhouse/client/maps/shownFigures';
import { ArrowUp } from 'lucide-react';
import type { ReactElement } from 'react';

const LONG_VALUE = 14;

export function Figures({ figures }: { figures: ShownFigure[] }): ReactElement {
  return (
    <dl className="grid grid-cols-2 gap-2">
      {figures.map(({ label, value, missing, isAlarming, bearing }) => (
        <div
          key={label}
          data-testid={`figure-${label}`}
          className={`rounded-control bg-page px-3 py-2 ${(value?.length ?? 0) > LONG_VALUE ? 'col-span-2' : ''}`}
        >
          <dt className="text-xs font-semibold text-muted">{label}</dt>
          <dd
            className={`flex min-h-9 items-center gap-1 ${value === null ? 'text-muted' : 'font-figure text-2xl font-bold'} ${isAlarming ? 'text-danger' : ''}`}
          >
            {bearing !== undefined && (
              <ArrowUp
                data-testid="flow-arrow"
                size={22}
                strokeWidth={3}
                style={{ rotate: `${bearing}deg` }}
                className="shrink-0 text-primary"
              />
            )}
            {value ?? missing}
          </dd>
        </div>
      ))}
    </dl>
  );
}
