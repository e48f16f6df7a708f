import type { Article, Library } from '@sugarhouse/core/knowledge/article';
import { BUNDLED_LIBRARY } from '@sugarhouse/core/knowledge/bundled.generated';
import { mergeArticles } from '@sugarhouse/core/knowledge/library';
import { ArticleIndex } from '@sugarhouse/core/knowledge/search';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../state/hooks';
import { keptLibrary, refreshLibrary } from './articleCache';

const REFRESH_AFTER_MS = 60 * 60_000;

interface Knowledge {
  articles: Article[];
  index: ArticleIndex;
}

const shelves = new WeakMap<Library, Knowledge>();

/** Every screen shares one index of each list. */
function knowledgeOf(library: Library): Knowledge {
  if (!shelves.has(library)) {
    const articles = mergeArticles(BUNDLED_LIBRARY.articles, library.articles);
    shelves.set(library, { articles, index: new ArticleIndex(articles) });
  }
  return shelves.get(library)!;
}

/** The bundled articles at once, then any later ones from the server. With no signal it fails quietly. */
export function useKnowledge(): Knowledge & { isRefreshing: boolean } {
  const { api, storage } = useRuntime();
  const kept = useQuery({
    queryKey: ['articles', 'kept'],
    queryFn: () => keptLibrary(storage),
    staleTime: Infinity,
  });
  const fetched = useQuery({
    queryKey: ['articles', 'fetched'],
    queryFn: async ({ client, queryKey }) => {
      const had = client.getQueryData<Library | null>(queryKey) ?? kept.data ?? null;
      return (await refreshLibrary(api, storage, had)) ?? had;
    },
    enabled: kept.isSuccess,
    staleTime: REFRESH_AFTER_MS,
  });
  return { ...knowledgeOf(fetched.data ?? kept.data ?? BUNDLED_LIBRARY), isRefreshing: fetched.isPending };
}
