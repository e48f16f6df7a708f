// What the app may know of the sample before it has loaded it.
export const SAMPLE_NAME = 'Demo sugarbush';
export const SAMPLE_MAP_ID = 'sample-map';
export const SAMPLE_SOURCE_ID = 'sample';
export const SAMPLE_SITE_ID = 'sample-site';
export const SAMPLE_YEAR = 2026;
