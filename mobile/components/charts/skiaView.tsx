import * as views from './skiaEntry';

export type SkiaViews = typeof views;

/** A component exported by `skiaEntry`. Call it at module level. A browser fetches Skia when one is first drawn. */
export const skiaView = <Name extends keyof SkiaViews>(name: Name): SkiaViews[Name] => views[name];
