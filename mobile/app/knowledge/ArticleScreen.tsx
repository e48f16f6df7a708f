import { useKnowledge } from '@sugarhouse/client/knowledge/useKnowledge';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ArticleBody } from '@/components/knowledge/ArticleBody';
import { ArticleLink, opensHere } from '@/components/knowledge/ArticleLink';
import { ArticleRows } from '@/components/knowledge/ArticleRows';
import { ExampleCard } from '@/components/knowledge/ExampleCard';
import { HowToPlayer } from '@/components/knowledge/HowToPlayer';
import { ShortAnswer } from '@/components/knowledge/ShortAnswer';
import { SourcesCard } from '@/components/knowledge/SourcesCard';
import { videoOf } from '@/components/knowledge/videos';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, LoadingState } from '@/components/ui/States';
import { useNav, useParams } from '@/navigation/hooks';

const RELATED_SHOWN = 3;

export function ArticleScreen(): ReactElement {
  const navigation = useNav();
  const { id } = useParams<'Article'>();
  const { articles, index, isRefreshing } = useKnowledge();
  const article = articles.find((each) => each.id === id);

  if (!article)
    return (
      <Screen title="Knowledge">
        {isRefreshing ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={SearchX}
            title="That answer is not on this device"
            message="The link may be mistyped, or the answer may be new and need a signal to arrive."
          >
            <Button label="See all answers" onPress={() => navigation.popTo('Knowledge')} />
          </EmptyState>
        )}
      </Screen>
    );

  const video = videoOf(article);
  const related = index.relatedTo(article, RELATED_SHOWN);
  return (
    <Screen
      key={id}
      title={video ? article.title : article.topic}
      footer={opensHere(article.link) && <ArticleLink link={article.link} />}
      testID="article"
    >
      {video ? <HowToPlayer video={video} /> : <ShortAnswer article={article} />}
      {article.body !== '' && (
        <Card>
          <ArticleBody markdown={article.body} />
        </Card>
      )}
      {article.example && <ExampleCard example={article.example} />}
      <SourcesCard sources={article.sources} />
      {related.length > 0 && (
        <>
          <SectionTitle title="Related" />
          <ArticleRows articles={related} />
        </>
      )}
    </Screen>
  );
}
