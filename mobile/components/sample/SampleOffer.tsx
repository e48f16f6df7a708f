import { usePreference } from '@sugarhouse/client/state/hooks';
import { SAMPLE_NAME } from '@sugarhouse/core/sample/identity';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';
import { WoodsPicture } from './WoodsPicture';

const TITLE = `Explore the ${SAMPLE_NAME}`;

export function SampleRow({ subtitle }: { subtitle: string }): ReactElement {
  const navigation = useNav();
  return <Row icon={Trees} title={TITLE} subtitle={subtitle} onPress={() => navigation.navigate('Sample')} />;
}

/** A welcome until it has been taken up, and a plain row from then on. */
export function SampleOffer(): ReactElement {
  const navigation = useNav();
  const [isTaken, setTaken] = usePreference('sampleOfferTaken', false);
  if (isTaken) return <SampleRow subtitle="A simulated operation, through a whole season" />;

  const open = (): void => {
    navigation.navigate('Sample');
    setTaken(true);
  };
  return (
    <Touchable onPress={open} style={styles.card} testID="sample-offer">
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="section" role="none" color={colors.onPrimary}>
            {TITLE}
          </Text>
          <Text variant="caption" color={colors.onPrimaryMuted}>
            A whole simulated season, with a leak to find. No account or signal needed.
          </Text>
        </View>
        <View style={styles.go}>
          <ArrowRight size={22} color={colors.overlay} />
        </View>
      </View>
      <WoodsPicture />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.primary },
  body: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: 2 },
  go: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.accent,
  },
});
