import type { Article } from '@sugarhouse/core/knowledge/article';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors, space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';
import { videoOf } from './videos';

interface Props {
  articles: readonly Article[];
  /** Gives the short answer under each question, which is often all that a search needs. */
  withAnswers?: boolean;
}

export function ArticleRows({ articles, withAnswers }: Props): ReactElement {
  const { push } = useNav();
  return (
    <Card style={styles.card}>
      {articles.map((article, place) => (
        <Fragment key={article.id}>
          {place > 0 && <View style={styles.rule} />}
          <Row
            flat
            icon={videoOf(article) && CirclePlay}
            title={article.title}
            subtitle={withAnswers ? article.answer : undefined}
            onPress={() => push('Article', { id: article.id })}
            testID="article-row"
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.sm, paddingRight: space.md },
  rule: { height: 1, backgroundColor: colors.border },
});
