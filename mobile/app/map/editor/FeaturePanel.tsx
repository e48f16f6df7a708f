import { figuresOfFeature } from '@sugarhouse/client/maps/shownFigures';
import type { EditorView } from '@sugarhouse/client/maps/useMapEditor';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Feature } from '@sugarhouse/core/maps/document';
import { lineFigures } from '@sugarhouse/core/maps/lineFigures';
import { featureName } from '@sugarhouse/core/maps/names';
import { describeFeature, heightsNote, lineNotes } from '@sugarhouse/core/maps/wording';
import type { Line } from '@sugarhouse/core/records/map';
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
import { Figures } from './Figures';

function LineDetails({ line, onTypeHeights }: { line: Line; onTypeHeights?: () => void }): ReactElement {
  const units = useUnits();
  const isFromTerrain = line.heightSource === 'terrain' && lineFigures(line).fall !== null;
  return (
    <>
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
        <Figures figures={figuresOfFeature(feature, units, isReading)} />
        {feature.kind === 'line' && (
          <LineDetails line={feature} onTypeHeights={canEdit ? onTypeHeights : undefined} />
        )}
        {feature.kind === 'pin' && feature.note !== '' && <Text>{feature.note}</Text>}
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
