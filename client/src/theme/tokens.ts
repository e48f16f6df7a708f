/** Every text colour here has at least 4.5:1 on the grounds that LOOK.md pairs it with. */
export const colors = {
  primary: '#0F4A2F',
  primaryDeep: '#0A3320',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#B7D3C6',
  accent: '#5FD08A',
  tint: '#E6F4EC',
  page: '#F5F6F8',
  card: '#FFFFFF',
  input: '#F8FAFC',
  track: '#EDEFF2',
  ink: '#111827',
  muted: '#4B5563',
  placeholder: '#646B78',
  border: '#E5E7EB',
  inputBorder: '#8A919E',
  overlay: '#0B1F12',
  scrim: 'rgba(0, 0, 0, 0.45)',
  syrup: '#B45309',
} as const;

/** Text or icon on its own pale ground. Each `text` also passes on white and on the page. */
export const tones = {
  primary: { text: colors.primary, ground: colors.tint },
  neutral: { text: colors.muted, ground: colors.track },
  success: { text: '#047857', ground: '#D1FAE5' },
  warning: { text: '#92400E', ground: '#FEF3C7' },
  danger: { text: '#B91C1C', ground: '#FEE2E2' },
  info: { text: '#1D4ED8', ground: '#DBEAFE' },
} as const;
export type Tone = keyof typeof tones;

export const radii = { chip: 8, control: 12, row: 16, card: 18, sheet: 24 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 28 } as const;

/** The least size of anything that is tapped, for gloves. */
export const TOUCH_TARGET = 48;
