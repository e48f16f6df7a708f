/** A file that cannot be read at all. The message names the cause and is fit to show. */
export class MapFileError extends Error {}

/** Longitude, latitude and perhaps a height, as the file gave them: nothing is checked yet. */
export type FilePosition = readonly unknown[];

/**
 * What a shape's heights are worth. `stated` were put there on purpose, `walked` are one receiver's altitudes,
 * and `unrelated` cannot be compared with each other: waypoints taken on different days, or heights above ground.
 */
export type FileHeights = 'stated' | 'walked' | 'unrelated';

/** One thing drawn in a file of any format. */
export interface Shape {
  type: 'point' | 'path' | 'ring' | 'empty';
  positions: readonly FilePosition[];
  properties: Record<string, unknown>;
  heights: FileHeights;
  holes?: number;
}

export interface FileContents {
  name?: unknown;
  /** Present only in a file that this app wrote. */
  exported?: unknown;
  shapes: Shape[];
}
