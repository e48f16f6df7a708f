import { useIsFocused } from '@react-navigation/native';
import { useFrame } from '@sugarhouse/client/sharing/useFrame';
import type { FrameCycle } from '@sugarhouse/core/sharing/frames';
import { useKeepAwake } from 'expo-keep-awake';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QrCode } from '@/components/qr/QrCode';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

/** A map as a cycle of QR codes. The screen stays lit while it shows. */
export function MovingCode({ cycle, size }: { cycle: FrameCycle; size: number }): ReactElement {
  const [isPaused, setPaused] = useState(false);
  const { text, place } = useFrame(cycle, useIsFocused() && !isPaused);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <QrCode value={text} size={size} label="Share code" />
      {cycle.sliceCount > 1 && (
        <View style={styles.bar}>
          <Text variant="label" style={styles.words} testID="frame-count">
            {isPaused ? 'Paused' : 'Hold it in view'} · frame {place + 1} of {cycle.sliceCount}
          </Text>
          <IconButton
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Play the code' : 'Pause the code'}
            look="quiet"
            onPress={() => setPaused(!isPaused)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
});
