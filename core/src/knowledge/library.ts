import { z } from 'zod';
import { articleSchema, librarySchema, MAX_ARTICLES, type Article, type Library } from './article';

const anyLibrary = librarySchema.extend({ articles: z.array(z.unknown()).max(MAX_ARTICLES) });

/** A server's list, less any article that this version of the app cannot read. Null if it is no list at all. */
export function readLibrary(value: unknown): Library | null {
  const library = anyLibrary.safeParse(value).data;
  if (!library) return null;
  return {
    ...library,
    articles: library.articles.flatMap((each) => articleSchema.safeParse(each).data ?? []),
  };
}

/** The app may be newer than its server, so nothing is dropped, and the later copy of each article wins. */
export function mergeArticles(bundled: readonly Article[], fetched: readonly Article[]): Article[] {
  const byId = new Map(bundled.map((article) => [article.id, article]));
  for (const article of fetched)
    if (article.updated >= (byId.get(article.id)?.updated ?? '')) byId.set(article.id, article);
  return [...byId.values()];
}
