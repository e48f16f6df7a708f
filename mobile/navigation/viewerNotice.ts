import { createContext } from 'react';

/** What every screen of a read-only stack says under its header. */
export const ViewerNoticeContext = createContext<string | null>(null);
