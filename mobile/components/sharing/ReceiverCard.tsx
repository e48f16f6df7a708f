import type { ShareView } from '@sugarhouse/client/sharing/useShare';
import { describeShare } from '@sugarhouse/client/sharing/wording';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import { formatCount } from '@sugarhouse/core/units/format';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { colors, space, type Icon } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';

function Point({ icon: Glyph, color, text }: { icon: Icon; color?: string; text: string }): ReactElement {
  return (
    <View style={styles.point}>
      <Glyph size={20} color={color ?? colors.primary} />
      <Text color={color} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

/** What a receiver will see, the choice of pin notes, and a way to look for oneself. */
export function ReceiverCard({ share, mapId }: { share: ShareView; mapId: string }): ReactElement {
  const { copy, way, noteCount, withNotes } = share;
  const navigation = useNav();
  const isReadOnly = useIsReadOnly();
  const notes = useAction(share.chooseNotes);
  const { seen, unseen } = describeShare(copy, way);
  return (
    <Card title="What they will see">
      {seen.map((text) => (
        <Point key={text} icon={Check} text={text} />
      ))}
      <Point icon={Lock} color={colors.muted} text={unseen} />
      {(noteCount > 0 || withNotes) && (
        <ToggleRow
          label="Include pin notes"
          hint={`${formatCount(noteCount, 'note')}, ${withNotes ? 'included' : 'left out'}`}
          value={withNotes}
          disabled={notes.isBusy || !share.canChooseNotes}
          onChange={notes.run}
        />
      )}
      {!isReadOnly && (
        <Button
          label="See it as they will"
          icon={Eye}
          look="outline"
          onPress={() =>
            navigation.navigate('SharePreview', { previewId: mapId, ...(withNotes && { notes: 'yes' }) })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
