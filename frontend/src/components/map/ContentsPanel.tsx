import { figuresOfFeature } from '@sugarhouse/client/maps/shownFigures';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { compareNames } from '@sugarhouse/core/bom/wording';
import { matchingName } from '@sugarhouse/core/log/suppliers';
import type { Feature } from '@sugarhouse/core/maps/document';
import { featureName } from '@sugarhouse/core/maps/names';
import { describeFeature, formatContents, lineNotes } from '@sugarhouse/core/maps/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { formatNumber } from '@sugarhouse/core/units/format';
import { MapPin, Pentagon, TriangleAlert, Waypoints } from 'lucide-react';
import { useMemo, useState, type ReactElement } from 'react';
import { SearchField } from '@/components/ui/Fields';
import { EmptyState } from '@/components/ui/States';

const ICONS = { line: Waypoints, pin: MapPin, area: Pentagon };
const MOST_ROWS = 100;
const SEARCH_FROM = 8;

function FeatureRow({ feature, onPick }: { feature: Feature; onPick: () => void }): ReactElement {
  const units = useUnits();
  const warning = feature.kind === 'line' && lineNotes(feature, units).find(({ tone }) => tone !== 'neutral');
  const figures = figuresOfFeature(feature, units, false);
  const grade = figures.find(({ label }) => label === 'Grade');
  const Icon = warning ? TriangleAlert : ICONS[feature.kind];
  return (
    <li>
      <button
        type="button"
        onClick={onPick}
        className="flex w-full items-center gap-3 rounded-control p-2 text-left hover:bg-tint"
      >
        <Icon
          size={18}
          aria-label={warning ? warning.text : undefined}
          className={`shrink-0 ${warning ? 'text-danger' : 'text-primary'}`}
        />
        <span className="min-w-0 flex-1">
          <span className="block truncate font-semibold">{featureName(feature)}</span>
          <span className="block truncate text-xs text-muted">{describeFeature(feature, units)}</span>
        </span>
        <span className="text-right tabular-nums">
          {figures[0]?.value}
          <span className="block text-xs text-muted">{grade?.value ?? grade?.missing}</span>
        </span>
      </button>
    </li>
  );
}

function inListOrder({ lines, pins, areas }: MapDocument): { name: string; feature: Feature }[] {
  const ofKind = (kind: string): Feature[] => lines.filter(({ lineKind }) => lineKind === kind);
  return [ofKind('mainline'), areas, pins, ofKind('lateral')].flatMap((group) =>
    group
      .map((feature) => ({ name: featureName(feature), feature }))
      .sort((a, b) => compareNames(a.name, b.name)),
  );
}

/** The map as a list: the way to a feature by its name, and for a screen reader. */
export function ContentsPanel({
  document,
  onPick,
}: {
  document: MapDocument;
  onPick: (feature: Feature) => void;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const all = useMemo(() => inListOrder(document), [document]);
  const found = typed ? matchingName(all, typed) : all;
  if (all.length === 0)
    return (
      <EmptyState
        icon={Waypoints}
        title="Nothing drawn yet"
        message="Pin the tank, draw a mainline to it, then an area around the trees."
      />
    );
  return (
    <div className="flex flex-col gap-3">
      <div>
        <h2 className="text-lg font-bold">On this map</h2>
        <p className="text-muted">{formatContents(document)}</p>
      </div>
      {(all.length >= SEARCH_FROM || typed) && (
        <SearchField label="Find by name" value={typed} onChange={setTyped} />
      )}
      <ul className="-mx-2">
        {found.slice(0, MOST_ROWS).map(({ feature }) => (
          <FeatureRow key={feature.id} feature={feature} onPick={() => onPick(feature)} />
        ))}
      </ul>
      {found.length > MOST_ROWS && (
        <p className="text-muted">{formatNumber(found.length - MOST_ROWS)} more. Type a name to find one.</p>
      )}
      {found.length === 0 && <p className="text-muted">Nothing has that name.</p>}
    </div>
  );
}
