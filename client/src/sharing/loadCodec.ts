import type * as Codec from './codec';

export const loadCodec = (): Promise<typeof Codec> => import('./codec');
