import { LOOPBACK_NOTE } from '@sugarhouse/client/api/publicLink';
import type { ShareView } from '@sugarhouse/client/sharing/useShare';
import { UNSHARED } from '@sugarhouse/client/sharing/wording';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QrCode } from '@/components/qr/QrCode';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { MovingCode } from './MovingCode';

const LARGEST_CODE = 400;
const LARGEST_LINK_CODE = 280;

function Unshared({ share }: { share: ShareView }): ReactElement {
  const starting = useAction(share.start);
  return (
    <EmptyState icon={Link2Off} tone="neutral" title={UNSHARED.title} message={UNSHARED.message}>
      <Button label={UNSHARED.action} busy={starting.isBusy} onPress={starting.run} />
    </EmptyState>
  );
}

/** The code, as large as the screen allows, with what it is and how to use it. */
export function CodeCard({ share }: { share: ShareView }): ReactElement {
  const { code, way, explanation } = share;
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(LARGEST_CODE, width - 2 * space.gutter, height * 0.7));

  if (code.state !== 'link' && code.state !== 'frames') {
    return (
      <Card style={[styles.waiting, { minHeight: size }]}>
        {code.state === 'unshared' && <Unshared share={share} />}
        {code.state === 'failed' && (
          <ErrorState title="No code" message={code.message} onRetry={code.retry} />
        )}
        {code.state === 'preparing' && (
          <LoadingState label={way === 'link' ? 'Syncing your latest edits…' : 'Packing the map…'} />
        )}
        {code.state === 'preparing' && way === 'link' && (
          <Text variant="caption" center>
            On a weak signal, choose No signal above.
          </Text>
        )}
      </Card>
    );
  }
  return (
    <>
      <View style={styles.card}>
        {code.state === 'frames' ? (
          <MovingCode cycle={code.cycle} size={size} />
        ) : (
          <>
            <QrCode value={code.link.url} size={Math.min(size, LARGEST_LINK_CODE)} label="Share code" />
            <Text selectable center variant="figure" style={styles.id} testID="share-id">
              {code.link.printedId}
            </Text>
          </>
        )}
        <View style={styles.explanation}>
          <Text color={colors.onPrimary} center>
            {explanation}
          </Text>
        </View>
      </View>
      {code.state === 'link' && code.link.isLoopback && <Banner tone="warning" message={LOOPBACK_NOTE} />}
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { justifyContent: 'center' },
  card: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  id: { paddingHorizontal: space.sm, paddingBottom: space.lg },
  explanation: { alignSelf: 'stretch', padding: space.lg, backgroundColor: colors.primary },
});
