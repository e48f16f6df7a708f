import type { EditorView } from '@sugarhouse/client/maps/useMapEditor';
import type { Feature } from '@sugarhouse/core/maps/document';
import { linesJoinedAt } from '@sugarhouse/core/maps/junctions';
import { canDeletePoint } from '@sugarhouse/core/maps/reshape';
import { isAccurate, positionOfFix } from '@sugarhouse/core/maps/walk';
import { formatCount } from '@sugarhouse/core/units/format';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Text, TextLimit } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { colors, CRAMPED_TEXT_SCALE, space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';
import { FeaturePanel } from './FeaturePanel';
import { SketchPanel } from './SketchPanel';
import { Toolbar } from './Toolbar';
import type { Fieldwork } from './useFieldwork';
import { WalkPanel } from './WalkPanel';

interface Props {
  view: EditorView;
  fieldwork: Fieldwork;
  onEdit: () => void;
  onTypeHeights: () => void;
  onDuplicate: () => void;
}

function PinPanel({ view: { editor }, fieldwork: { fix, isSearching, locate } }: Props): ReactElement {
  return (
    <>
      <Text variant="caption">Tap the map where the pin goes.</Text>
      <ButtonRow>
        <Button label="Cancel" look="outline" onPress={() => editor.select(null)} />
        {fix && isAccurate(fix) ? (
          <Button label="Pin where I stand" grow={1} onPress={() => void editor.addPin(positionOfFix(fix))} />
        ) : (
          <Button
            label={fix ? 'GPS is too weak' : 'Find my location'}
            look="outline"
            grow={1}
            busy={isSearching}
            onPress={locate}
          />
        )}
      </ButtonRow>
    </>
  );
}

function PointPanel({
  editor,
  state,
  feature,
  at,
}: EditorView & { feature: Feature; at: number }): ReactElement {
  const joined = linesJoinedAt(editor.index, feature, at).length;
  return (
    <>
      <Text variant="strong">Tap the map to move this {feature.kind === 'pin' ? 'pin' : 'point'} there.</Text>
      {joined > 0 && (
        <ToggleRow
          label={`Move ${formatCount(joined, 'joined line')} too`}
          value={state.keepsJoined}
          onChange={editor.setKeepsJoined}
        />
      )}
      <ButtonRow>
        {canDeletePoint(feature) && (
          <Button
            label="Delete point"
            look="outline"
            grow={1}
            onPress={() => void editor.deleteActivePoint()}
          />
        )}
        <Button label="Done" grow={1} onPress={() => editor.activatePoint(null)} />
      </ButtonRow>
    </>
  );
}

function Tools({ view: { editor }, fieldwork, onDuplicate }: Props): ReactElement {
  if (editor.isReadOnly) {
    return (
      <ButtonRow>
        <Button
          label="Measure"
          icon={Ruler}
          look="outline"
          grow={1}
          onPress={() => void editor.chooseTool('measure')}
        />
        <Button label="Duplicate" icon={Copy} grow={1} onPress={onDuplicate} />
      </ButtonRow>
    );
  }
  return (
    <Toolbar onChoose={(tool) => void (tool === 'walk' ? fieldwork.record() : editor.chooseTool(tool))} />
  );
}

function Panel(props: Props): ReactElement {
  const { view, fieldwork, onEdit, onTypeHeights } = props;
  const { tool, selected, activePoint } = view.state;
  const { mapId, isReadOnly } = view.editor;
  const navigation = useNav();
  if (fieldwork.walk) return <WalkPanel walk={fieldwork.walk} fieldwork={fieldwork} />;
  if (tool === 'pin') return <PinPanel {...props} />;
  if (tool !== 'select') return <SketchPanel {...view} tool={tool} />;
  if (selected && activePoint !== null) return <PointPanel {...view} feature={selected} at={activePoint} />;
  return (
    <>
      {selected ? (
        <FeaturePanel {...view} feature={selected} onEdit={onEdit} onTypeHeights={onTypeHeights} />
      ) : (
        <ButtonRow>
          <Button
            label="Materials"
            icon={ClipboardList}
            look="outline"
            grow={1}
            onPress={() => navigation.navigate('Bom', { mapId })}
          />
          {!isReadOnly && (
            <Button
              label="Share QR"
              icon={QrCode}
              look="outline"
              grow={1}
              onPress={() => navigation.navigate('ShareMap', { mapId })}
            />
          )}
        </ButtonRow>
      )}
      <Tools {...props} />
    </>
  );
}

/** Everything under the map: the tools, or the sheet of whatever is being done. */
export function Dock(props: Props): ReactElement {
  const { problem, dismissProblem } = props.fieldwork;
  const { error } = props.view.state;
  return (
    <View style={styles.dock}>
      <TextLimit value={CRAMPED_TEXT_SCALE}>
        {error && <Banner tone="danger" message={error} />}
        {problem && (
          <Banner tone="warning" message={problem} action={{ label: 'OK', onPress: dismissProblem }} />
        )}
        <Panel {...props} />
      </TextLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    maxHeight: '52%',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
