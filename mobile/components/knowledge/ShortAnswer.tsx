import type { Article } from '@sugarhouse/core/knowledge/article';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';

export function ShortAnswer({ article }: { article: Article }): ReactElement {
  return (
    <View style={styles.card}>
      <Text variant="heading" color={colors.onPrimary}>
        {article.title}
      </Text>
      <View style={styles.rule} />
      <Text color={colors.onPrimary} style={styles.answer}>
        {article.answer}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.gutter, borderRadius: radii.card, backgroundColor: colors.primary },
  rule: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.accent },
  answer: { fontSize: 17, lineHeight: 25 },
});
