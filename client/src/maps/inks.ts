/** What maps are drawn in. Terrain tiles are pale by day and by night, so these do not follow the theme. */
export const INK = {
  ground: '#EEF0E9',
  grid: '#DFE3D8',
  paper: '#FFFFFF',
  text: '#111827',
  mainline: '#1D4ED8',
  lateral: '#0E7490',
  existing: '#1F2937',
  notTubing: '#78716C',
  pin: '#0F4A2F',
  area: '#15803D',
  selected: '#C026D3',
  warning: '#B91C1C',
  faded: '#9CA3AF',
  here: '#2563EB',
} as const;

export const AREA_FILL_OPACITY = 0.08;
/** Each line lies on a white one that is this much wider, to stand clear of the contours. */
export const CASING_WIDTH = 3;
export const DASHES = [8, 8];
