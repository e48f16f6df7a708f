import type { EditorView } from '@sugarhouse/client/maps/useMapEditor';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Feature } from '@sugarhouse/core/maps/document';
import { lineFigures } from '@sugarhouse/core/maps/lineFigures';
import { featureName } from '@sugarhouse/core/maps/names';
import {
  describeFeature,
  formatHeight,
  formatPosition,
  heightsNote,
  lineNotes,
} from '@sugarhouse/core/maps/wording';
import type { Line, Pin } from '@sugarhouse/core/records/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { space, tones } from '@/constants/theme';
import { AreaFigureRow, Figure, FigureRow, LineFigureRow } from './Figures';

const READING = 'reading…';

function LineDetails({
  line,
  isReading,
  onTypeHeights,
}: {
  line: Line;
  isReading: boolean;
  onTypeHeights?: () => void;
}): ReactElement {
  const units = useUnits();
  const isFromTerrain = line.heightSource === 'terrain' && lineFigures(line).fall !== null;
  return (
    <>
      <LineFigureRow line={line} missing={isReading ? READING : undefined} />
      {lineNotes(line, units).map(({ tone, text }) => (
        <Banner key={text} tone={tone} message={text} />
      ))}
      {isFromTerrain || !onTypeHeights ? (
        <Text variant="caption">{heightsNote(line, units)}</Text>
      ) : (
        <Banner
          tone="neutral"
          message={heightsNote(line, units)}
          action={{ label: 'Type heights', onPress: onTypeHeights }}
        />
      )}
    </>
  );
}

function PinDetails({ pin, isReading }: { pin: Pin; isReading: boolean }): ReactElement {
  const units = useUnits();
  return (
    <>
      <FigureRow>
        <Figure
          label="Elevation"
          value={pin.elevM === null ? null : formatHeight(pin.elevM, units)}
          missing={isReading ? READING : undefined}
        />
        <Figure label="Position" value={formatPosition([pin.lat, pin.lon])} />
      </FigureRow>
      {pin.note ? <Text>{pin.note}</Text> : null}
    </>
  );
}

interface Props extends EditorView {
  feature: Feature;
  onEdit: () => void;
  onTypeHeights: () => void;
}

/** The sheet of the selected line, pin or area. It leaves the map in reach, so that points can be moved under its figures. */
export function FeaturePanel({ editor, feature, onEdit, onTypeHeights }: Props): ReactElement {
  const units = useUnits();
  const canEdit = !editor.isReadOnly;
  const isReading = editor.isReadingHeights(feature.id);

  async function remove(): Promise<void> {
    if (!(await editor.remove(feature.id))) return;
    const restore = (): void => void editor.change(feature.id, { deleted: false });
    showToast({ message: `${featureName(feature)} deleted.`, action: { label: 'Undo', onPress: restore } });
  }

  return (
    <View testID={`${feature.kind}-sheet`} style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Text variant="section" numberOfLines={2}>
            {featureName(feature)}
          </Text>
          <Text variant="caption">{describeFeature(feature, units)}</Text>
        </View>
        {canEdit && <IconButton icon={Pencil} label={`Edit ${feature.kind}`} look="quiet" onPress={onEdit} />}
        {canEdit && (
          <IconButton
            icon={Trash}
            label={`Delete ${feature.kind}`}
            look="quiet"
            color={tones.danger.text}
            onPress={remove}
          />
        )}
        <IconButton icon={X} label="Close sheet" look="quiet" onPress={() => editor.select(null)} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
        {feature.kind === 'line' && (
          <LineDetails
            line={feature}
            isReading={isReading}
            onTypeHeights={canEdit ? onTypeHeights : undefined}
          />
        )}
        {feature.kind === 'pin' && <PinDetails pin={feature} isReading={isReading} />}
        {feature.kind === 'area' && <AreaFigureRow area={feature} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md, marginTop: -space.xs },
  words: { flex: 1 },
  details: { gap: space.sm },
});
