import { COLOR_CLASSES } from '../../calculators/colorClass';
import type { BarrelGrade, BarrelStatus } from '../../records/barrel';

export const GRADE_NAMES: Record<BarrelGrade, string> = {
  golden: COLOR_CLASSES.golden.name,
  amber: COLOR_CLASSES.amber.name,
  dark: COLOR_CLASSES.dark.name,
  veryDark: COLOR_CLASSES.veryDark.name,
  processing: 'Processing',
};

/** A grade as a label states it: the grade, then its color and taste or its restriction. */
export function gradeStatement(grade: BarrelGrade): { title: string; detail: string } {
  if (grade === 'processing') {
    return { title: 'Processing Grade', detail: 'For food processing. Not for retail sale.' };
  }
  const { name, taste } = COLOR_CLASSES[grade];
  return { title: `Grade A ${name}`, detail: `${name} color, ${taste} taste` };
}

export const STATUS_NAMES: Record<BarrelStatus, string> = {
  packed: 'Packed',
  stored: 'Stored',
  shipped: 'Shipped',
};
