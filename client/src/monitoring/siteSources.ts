import { sampleSource } from '../sample/sampleSource';
import type { SiteSource } from './siteSource';

const SOURCES = [sampleSource];

/** The sources that this user can see, in the order that Monitor lists their sites. */
export const useSiteSources = (): readonly SiteSource[] => SOURCES;

export const useSiteSource = (sourceId: string): SiteSource | undefined =>
  useSiteSources().find(({ id }) => id === sourceId);
