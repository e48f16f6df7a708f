import type { TerrainFile } from '@sugarhouse/core/terrain/coverage';
import { contourInterval, INDEX_EVERY } from '@sugarhouse/core/terrain/style';
import { formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { METRES, type UnitSystem } from '@sugarhouse/core/units/measures';

/** Where producers get a free file. They are named, not linked: the app calls no outside service. */
export const TERRAIN_SOURCES = [
  { region: 'the United States', where: 'USGS 3DEP 1 m DEM, from apps.nationalmap.gov/downloader' },
  {
    region: 'Quebec',
    where: 'The lidar terrain model (MNT) of the Ministère des Ressources naturelles et des Forêts',
  },
  { region: 'the rest of Canada', where: 'The HRDEM terrain model (DTM) of Natural Resources Canada' },
];

export const formatMegabytes = (bytes: number): string => `${formatNumber(Math.max(1, bytes / 1e6))} MB`;

/** The heights are shown so that a file read in the wrong unit is noticed. */
export function describeTerrainFile(
  { status, progress, message, facts }: TerrainFile,
  units: UnitSystem,
): string {
  if (!facts) return status === 'reading' ? `Reading… ${formatNumber(progress * 100)} %` : (message ?? '');
  const [low, high] = [facts.minElevM, facts.maxElevM].map((metres) => formatMeasure(metres, METRES, units));
  return `${low} to ${high} high · ${formatMeasure(facts.cellSizeM, METRES, units, 1)} cells`;
}

export const NO_TERRAIN = {
  own: 'No terrain here yet.',
  shared: 'No terrain was shared for this place.',
  sample: 'The sample’s simulated hillside ends here.',
};

export function describeShading(zoom: number, units: UnitSystem): string {
  const interval = contourInterval(zoom, units);
  const { symbol } = METRES[units];
  const contours = interval
    ? `Contours at this zoom are ${interval} ${symbol} apart, and heavy every ${interval * INDEX_EVERY} ${symbol}.`
    : 'Zoom in for contours.';
  return `Blue ground is too flat for sap to run well. ${contours}`;
}
