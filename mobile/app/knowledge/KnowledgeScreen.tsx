import { useKnowledge } from '@sugarhouse/client/knowledge/useKnowledge';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState, type ReactElement } from 'react';
import { ArticleRows } from '@/components/knowledge/ArticleRows';
import { VideoStrip } from '@/components/knowledge/VideoStrip';
import { videoOf } from '@/components/knowledge/videos';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { useNav } from '@/navigation/hooks';

// Both screens load as one chunk: as two, the articles and libraries that they share would load at launch.
export { ArticleScreen } from './ArticleScreen';

const MOST_RESULTS = 20;

export default function KnowledgeScreen(): ReactElement {
  const { navigate } = useNav();
  const { articles, index } = useKnowledge();
  const [query, setQuery] = useState('');
  const found = index.search(query);
  const questions = articles.filter((article) => !videoOf(article));
  const topics = [...new Set(questions.map(({ topic }) => topic))];

  return (
    <Screen title="Knowledge" eyebrow="No account or signal needed" testID="knowledge">
      <SearchField label="Search answers" value={query} onChangeText={setQuery} />
      {!found && (
        <>
          <SectionTitle title="How-to videos" />
          <VideoStrip articles={articles} />
          {topics.map((topic) => (
            <Fragment key={topic}>
              <SectionTitle title={topic} />
              <ArticleRows articles={questions.filter((article) => article.topic === topic)} />
            </Fragment>
          ))}
        </>
      )}
      {found && found.length > 0 && (
        <>
          <Text variant="label" aria-live="polite">
            {found.length > MOST_RESULTS ? `The best ${MOST_RESULTS} of ` : ''}
            {found.length === 1 ? '1 answer' : `${found.length} answers`}
          </Text>
          <ArticleRows articles={found.slice(0, MOST_RESULTS)} withAnswers />
        </>
      )}
      {found?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No answer matches"
          message="Try one word, such as Brix, leak or grade. Or tell us what is missing."
        >
          <Button label="Ask for an answer" look="outline" onPress={() => navigate('Feedback')} />
        </EmptyState>
      )}
    </Screen>
  );
}
