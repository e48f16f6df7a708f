import type { ColorClass } from './colorClass';

export type Tone = 'good' | 'caution' | 'bad';

/** A drawing of how to take a measurement. */
export type Sketch = 'hydrometer' | 'tank' | 'tree' | 'drop' | 'lift' | 'pressure';

/** A value against named bands. Each band runs from its `from` to the next one's, and the last to `end`. */
export interface ScalePicture {
  kind: 'scale';
  title: string;
  bands: { from: number; tick: string; label: string; fill: Tone | ColorClass }[];
  end: number;
  value: number;
  valueText: string;
}

/** A tank seen from its end, or from the side where it stands upright. */
export interface TankPicture {
  kind: 'tank';
  width: number;
  height: number;
  /** How much of the height is curved: none, the bottom, or all of a cylinder on its side. */
  curve: number;
  closed: boolean;
  depth: number;
  widthText: string;
  depthText: string;
  caption: string;
}

export interface TablePicture {
  kind: 'table';
  title: string;
  caption: string;
  columns: string[];
  rows: { heading: string; cells: string[] }[];
  marked: { row: number; column: number } | null;
}

export type Picture = ScalePicture | TankPicture | TablePicture;
