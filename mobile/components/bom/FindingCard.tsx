import { resizeLine } from '@sugarhouse/client/bom/bomActions';
import { replaceQuestion, SEVERITY_TONES } from '@sugarhouse/client/bom/wording';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import { severityOf, type Finding, type FindingKind } from '@sugarhouse/core/bom/check/finding';
import { diameterName, featureName } from '@sugarhouse/core/maps/names';
import Copy from 'lucide-react-native/icons/copy';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Gauge from 'lucide-react-native/icons/gauge';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Mountain from 'lucide-react-native/icons/mountain';
import MoveRight from 'lucide-react-native/icons/move-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trees from 'lucide-react-native/icons/trees';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { confirm, showError, showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, space, type Icon } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

const ICONS: Record<FindingKind, Icon> = {
  noOutlet: Unplug,
  undersized: Minimize,
  uphill: TrendingUp,
  tooFlat: MoveRight,
  unserved: Trees,
  loop: Repeat,
  duplicate: Copy,
  crossedArea: Shuffle,
  noElevation: Mountain,
  noTaps: Trees,
  pump: Gauge,
  tank: Cylinder,
};

export function FindingCard({ finding, onShow }: { finding: Finding; onShow: () => void }): ReactElement {
  const store = useRecordStore();
  const { kind, title, detail, resize } = finding;
  const tone = SEVERITY_TONES[severityOf(finding)];
  const apply = useAction(async (fix: NonNullable<Finding['resize']>) => {
    const [name, size] = [featureName(fix.line), diameterName(fix.diameterIn)];
    if (fix.line.status === 'existing' && !(await confirm(replaceQuestion(fix)))) return;
    const undo = await resizeLine(store, fix);
    showToast({
      message: `${name} is now ${size}.`,
      action: { label: 'Undo', onPress: () => void undo().catch(showError) },
    });
  });

  if (!resize || store.isReadOnly) {
    return (
      <Row
        testID={`finding-${kind}`}
        icon={ICONS[kind]}
        tone={tone}
        title={title}
        subtitle={detail}
        onPress={onShow}
      />
    );
  }
  return (
    <Card testID={`finding-${kind}`}>
      <View style={styles.heading}>
        <IconTile icon={ICONS[kind]} tone={tone} />
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color={colors.muted}>{detail}</Text>
      <ButtonRow>
        <Button
          label="Show"
          spokenLabel={`Show ${featureName(resize.line)} on the map`}
          look="outline"
          grow={1}
          onPress={onShow}
        />
        <Button
          label={`Use ${diameterName(resize.diameterIn)}`}
          grow={2}
          busy={apply.isBusy}
          onPress={() => apply.run(resize)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
