import path from 'node:path';

/** The package's root. This file and the bundled command, `dist/server/`, both stand two folders below it. */
export const PACKAGE_ROOT = path.resolve(import.meta.dirname, '../..');
export const WEB_DIR = path.join(PACKAGE_ROOT, 'dist/web');
