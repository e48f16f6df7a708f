import { useOutboxChange } from '@sugarhouse/client/feedback/hooks';
import { isWaiting, type KeptFeedback } from '@sugarhouse/client/feedback/outbox';
import { formatDayAndTime, toLocalDateTime } from '@sugarhouse/core/units/dates';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { confirm } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

const LOOKS = {
  waiting: { tone: 'warning', icon: CloudUpload, text: 'Waiting to send', screenshot: 'Screenshot waiting' },
  sent: { tone: 'success', icon: Check, text: 'Sent', screenshot: 'Screenshot sent' },
  refused: { tone: 'danger', icon: CircleAlert, text: 'Not sent', screenshot: 'Screenshot not sent' },
} as const;

export function FeedbackCard({ kept }: { kept: KeptFeedback }): ReactElement {
  const change = useOutboxChange();
  const when = formatDayAndTime(toLocalDateTime(new Date(kept.message.createdAt)));
  const remove = useAction(async () => {
    const isSure = await confirm({
      title: 'Remove this message?',
      message: isWaiting(kept) ? 'What is still waiting will not be sent.' : 'It goes from this list only.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isSure) await change((outbox) => outbox.remove(kept));
  });

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="caption" style={styles.when}>
          {when}
        </Text>
        <IconButton
          icon={Trash}
          label={`Remove the message of ${when}`}
          look="quiet"
          color={colors.muted}
          onPress={() => remove.run()}
        />
      </View>
      <Text selectable>{kept.message.text}</Text>
      <View style={styles.chips} aria-live="polite">
        {(['text', 'screenshot'] as const).map((part) => {
          const progress = part === 'screenshot' && kept.text === 'refused' ? null : kept[part];
          const look = progress && LOOKS[progress];
          return look && <Chip key={part} label={look[part]} tone={look.tone} icon={look.icon} />;
        })}
      </View>
      {kept.refusal && (
        <Text variant="label" color={tones.danger.text}>
          {kept.refusal}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md, marginBottom: -space.sm },
  when: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
