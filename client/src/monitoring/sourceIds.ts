export const OWN_SOURCE_ID = 'own';
export const PUBLISHED_SOURCE_ID = 'real';

export const ALERT_CHECK_KEY = 'alertCheck';

/** The start of every query key of a source, for invalidating them. */
export const sourceKey = (sourceId: string): string[] => ['monitoring', sourceId];
