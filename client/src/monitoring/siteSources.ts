import type { Runtime } from '../runtime';
import { sampleSource } from '../sample/sampleSource';
import { useRuntime, useSession } from '../state/hooks';
import { ownSource, publishedSource } from './serverSources';
import type { SiteSource } from './siteSource';

interface Sources {
  runtime: Runtime;
  accountId?: string;
  all: readonly SiteSource[];
}

// One set for every screen, since a source holds its clock's correction.
let current: Sources | undefined;

function sourcesFor(runtime: Runtime, accountId?: string): readonly SiteSource[] {
  if (current?.runtime !== runtime || current.accountId !== accountId) {
    const own = accountId ? [ownSource(runtime, accountId)] : [];
    current = { runtime, accountId, all: [...own, publishedSource(runtime), sampleSource] };
  }
  return current.all;
}

/** The sources that this user can see, in the order that Monitor lists their sites. */
export const useSiteSources = (): readonly SiteSource[] => sourcesFor(useRuntime(), useSession()?.accountId);

export const useSiteSource = (sourceId: string): SiteSource | undefined =>
  useSiteSources().find(({ id }) => id === sourceId);
