import type { Article } from '@sugarhouse/core/knowledge/article';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cardShadow, colors, radii, space, textWidth } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';
import { PlayMark } from './PlayMark';
import { videoOf } from './videos';

export function VideoStrip({ articles }: { articles: readonly Article[] }): ReactElement {
  const { navigate } = useNav();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {articles.map((article) => {
        const video = videoOf(article);
        return (
          video && (
            <Touchable
              key={article.id}
              aria-label={`${video.name}, ${video.seconds} second video`}
              onPress={() => navigate('Article', { id: article.id })}
              style={styles.tile}
            >
              <View style={styles.picture}>
                <Picture source={video.poster} accessibilityLabel="" style={StyleSheet.absoluteFill} />
                <PlayMark size={36} />
              </View>
              <View style={styles.words}>
                <Text variant="strong">{video.name}</Text>
                <Text variant="caption">{video.seconds} seconds</Text>
              </View>
            </Touchable>
          )
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  tiles: { gap: 10, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  tile: { width: textWidth(142), borderRadius: radii.row, backgroundColor: colors.card, ...cardShadow },
  picture: {
    height: 120,
    margin: 6,
    padding: 6,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  words: { paddingHorizontal: space.md, paddingBottom: space.md },
});
