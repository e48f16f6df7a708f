import { useMapDocument } from '@sugarhouse/client/maps/useMapDocument';
import type { SiteEditor } from '@sugarhouse/client/monitoring/siteEditor';
import type { LiveSite } from '@sugarhouse/client/monitoring/siteSource';
import { useRecords } from '@sugarhouse/client/store/hooks';
import { compareNames } from '@sugarhouse/core/bom/wording';
import { featureName, LINE_KIND_NAMES, PIN_TYPE_NAMES } from '@sugarhouse/core/maps/names';
import type { Sensor } from '@sugarhouse/core/monitoring/site';
import type { Line, MapDocument, Pin } from '@sugarhouse/core/records/map';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/overlays';
import { PickerField } from '@/components/ui/PickerField';
import { RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';

interface Props {
  site: LiveSite;
  editor: SiteEditor;
}

const byName = (one: { name: string }, other: { name: string }): number => compareNames(one.name, other.name);

const optionsOf = (features: readonly (Line | Pin)[]) =>
  [...features].sort(byName).map((feature) => ({
    feature,
    value: feature.id,
    label: featureName(feature),
    detail:
      feature.kind === 'line' ? LINE_KIND_NAMES[feature.lineKind] : `${PIN_TYPE_NAMES[feature.type]} pin`,
  }));

/** Sorted once for all sensors. Nameless laterals run to thousands, and could not be told apart in a list. */
function placesOn({ lines, pins }: MapDocument) {
  const none = { feature: undefined, value: '', label: 'Not on the map' };
  const lineOptions = optionsOf(lines.filter((line) => line.lineKind === 'mainline' || line.name !== ''));
  const pinOptions = optionsOf(pins);
  return { pins: [none, ...pinOptions], linesAndPins: [none, ...lineOptions, ...pinOptions] };
}

function SensorPlaces({ site, editor, mapId }: Props & { mapId: string }): ReactNode {
  const document = useMapDocument(mapId);
  const places = useMemo(() => document && placesOn(document), [document]);
  const place = useAction((sensor: Sensor, feature?: Line | Pin) =>
    editor.placeSensor(sensor.id, {
      lineId: feature?.kind === 'line' ? feature.id : null,
      pinId: feature?.kind === 'pin' ? feature.id : null,
    }),
  );
  if (places === undefined) return <RecordsLoading />;
  if (places === null) return <Text variant="caption">This map has not synced to this device yet.</Text>;

  return site.sensors.map((sensor) => {
    // Only vacuum colours a line.
    const options = sensor.kind === 'vacuum' && !sensor.atPump ? places.linesAndPins : places.pins;
    return (
      <PickerField
        key={sensor.id}
        label={sensor.name}
        placeholder="Not on the map"
        options={options}
        value={sensor.lineId ?? sensor.pinId ?? ''}
        disabled={place.isBusy}
        onChange={(id) => place.run(sensor, options.find(({ value }) => value === id)?.feature)}
      />
    );
  });
}

/** A site's map, and the line or pin of each sensor on it. Each choice is saved as it is made. */
export function PlacementCard({ site, editor }: Props): ReactElement {
  const maps = useRecords('map');
  const mapId = site.setup?.mapId ?? null;
  const chooseMap = useAction(async (chosen: string) => {
    if (chosen === (mapId ?? '')) return;
    const losses = [
      site.sensors.some(({ lineId, pinId }) => lineId ?? pinId) &&
        'Each sensor will need its line or pin again.',
      chosen && site.setup?.isPublished && 'Guests will see the new map.',
    ].filter(Boolean);
    const question = { title: 'Change the map?', message: losses.join(' '), confirmLabel: 'Change map' };
    if (losses.length === 0 || (await confirm(question))) await editor.chooseMap(chosen || null);
  });
  if (!maps) return <RecordsLoading />;

  return (
    <Card form title="Sensors on the map">
      <PickerField
        label="Map"
        hint={
          maps.length > 0
            ? 'A line takes the colour of its vacuum sensor, and a pin shows its sensor’s reading.'
            : 'Draw your lines in the Map tab first.'
        }
        options={[
          { value: '', label: 'No map' },
          ...[...maps].sort(byName).map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={mapId ?? ''}
        disabled={chooseMap.isBusy}
        onChange={chooseMap.run}
      />
      {mapId && <SensorPlaces site={site} editor={editor} mapId={mapId} />}
    </Card>
  );
}
