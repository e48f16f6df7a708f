import { useUnits } from '@sugarhouse/client/state/hooks';
import { areaFigures } from '@sugarhouse/core/maps/areaFigures';
import { featuresOf, type Feature } from '@sugarhouse/core/maps/document';
import { lineFigures } from '@sugarhouse/core/maps/lineFigures';
import { featureName } from '@sugarhouse/core/maps/names';
import {
  describeFeature,
  formatAcres,
  formatContents,
  formatLength,
  lineNotes,
} from '@sugarhouse/core/maps/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { formatNumber } from '@sugarhouse/core/units/format';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';

const ICONS = { line: Waypoints, pin: MapPin, area: Pentagon };
const MOST_ROWS = 60;
const SEARCH_FROM = 8;

function FeatureRow({ feature, onPress }: { feature: Feature; onPress: () => void }): ReactElement {
  const units = useUnits();
  const warning = feature.kind === 'line' && lineNotes(feature, units).find(({ tone }) => tone !== 'neutral');
  let value: string | undefined;
  if (feature.kind === 'line') value = formatLength(lineFigures(feature).lengthM, units);
  if (feature.kind === 'area') value = formatAcres(areaFigures(feature).acres, units);
  return (
    <Row
      flat
      icon={ICONS[feature.kind]}
      title={featureName(feature)}
      subtitle={describeFeature(feature, units)}
      value={value}
      trailing={warning && <Chip label="Check" tone={warning.tone} />}
      onPress={onPress}
    />
  );
}

interface Props {
  document: MapDocument;
  onPick: (feature: Feature) => void;
  onShowAll: () => void;
  onClose: () => void;
}

/** The map as a list: the way to a feature by its name, and for a screen reader. */
export function ContentsSheet({ document, onPick, onShowAll, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const all = featuresOf(document);
  const found = all.filter((feature) =>
    featureName(feature).toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <Sheet
      title="On this map"
      onClose={onClose}
      footer={all.length > 0 && <Button label="Show the whole map" look="outline" onPress={onShowAll} />}
    >
      <Text variant="caption">
        {formatContents(document) || 'Nothing yet. Draw or walk a line to begin.'}
      </Text>
      {all.length >= SEARCH_FROM && (
        <SearchField label="Find by name" value={query} onChangeText={setQuery} />
      )}
      {found.slice(0, MOST_ROWS).map((feature) => (
        <FeatureRow key={feature.id} feature={feature} onPress={() => onPick(feature)} />
      ))}
      {found.length > MOST_ROWS && (
        <Text variant="caption">{formatNumber(found.length - MOST_ROWS)} more. Type a name to find one.</Text>
      )}
      {found.length === 0 && all.length > 0 && <Text variant="caption">Nothing has that name.</Text>}
    </Sheet>
  );
}
