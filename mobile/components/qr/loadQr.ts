import type * as Drawing from './drawing';

export const loadQr = (): Promise<typeof Drawing> => import('./drawing');
