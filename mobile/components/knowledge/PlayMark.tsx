import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

export function PlayMark({ size }: { size: number }): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      <Play size={size * 0.45} color={colors.onPrimary} fill={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
});
