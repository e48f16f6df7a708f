import MiniSearch, { type Query } from 'minisearch';
import type { Article } from './article';

const MAX_QUERY_WORDS = 12;
const MAX_WORD_LENGTH = 30;
const BOOST = { title: 4, tags: 3, answer: 1.5 };
/** People type whole questions, and these words are in most of them. */
const FILLERS = new Set(
  'a an and are at be can do does for how i if in is it many much my need of on or should the to what when which why will with'.split(
    ' ',
  ),
);

/** Without case, accents or plurals. `3/16` and `66.9` stay whole. */
const wordsOf = (text: string): string[] =>
  (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/\d+(?:[./]\d+)?|[a-z]+/g) ?? []
  )
    .filter((word) => !FILLERS.has(word))
    .map((word) => word.slice(0, MAX_WORD_LENGTH).replace(/([a-z]{2}[^s])s$/, '$1'));

const withNeighboursSwapped = (word: string): string[] =>
  [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

/** One wrong letter, or two in a long word. MiniSearch counts a swap as two, so swaps are spelled out. */
const misspellingsOf = (word: string): Query => ({
  combineWith: 'OR',
  queries: [{ queries: [word], fuzzy: word.length > 6 ? 2 : 1 }, ...withNeighboursSwapped(word)],
});

export class ArticleIndex {
  private readonly index = new MiniSearch<Article>({
    fields: ['title', 'tags', 'answer', 'body'],
    tokenize: wordsOf,
    searchOptions: { boost: BOOST },
  });
  private readonly byId: Map<string, Article>;

  constructor(articles: readonly Article[]) {
    this.index.addAll(articles);
    this.byId = new Map(articles.map((article) => [article.id, article]));
  }

  /** Articles with every word, best first; failing that, those with any. Null until there is a word to look for. */
  search(text: string): Article[] | null {
    const queries = wordsOf(text)
      .slice(0, MAX_QUERY_WORDS)
      .map((word) => this.queryFor(word));
    if (queries.length === 0) return null;
    const withEvery = this.find({ queries, combineWith: 'AND' });
    return withEvery.length > 0 ? withEvery : this.find({ queries, combineWith: 'OR' });
  }

  relatedTo({ id, title, tags }: Article, count: number): Article[] {
    const queries = [title, ...tags.filter((tag) => tag !== 'video')];
    return this.find({ queries, fields: ['title', 'tags'] })
      .filter((article) => article.id !== id)
      .slice(0, count);
  }

  /** Only a word that no article has is taken for a typo, so `sap` never finds `tap`. */
  private queryFor(word: string): Query {
    const asTyped = { queries: [word], prefix: true };
    const mayBeTypo = /^[a-z]{3}/.test(word) && this.index.search(asTyped).length === 0;
    return mayBeTypo ? misspellingsOf(word) : asTyped;
  }

  private find(query: Query): Article[] {
    return this.index.search(query).map(({ id }) => this.byId.get(id)!);
  }
}
