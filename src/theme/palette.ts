export type Scheme = 'dark' | 'light';

const DARK = {
  page: '#0D1527',
  surface: '#1A2744',
  inset: '#162035',
  text: '#E2E8F0',
  muted: '#94A3B8',
  border: '#2D3F63',
  outline: '#64748B',
  good: '#22C55E',
  bad: '#F87171',
  info: '#38BDF8',
  accent: '#F59E0B',
  ink: '#1C1917',
  accentText: '#F59E0B',
  accentOnTint: '#F59E0B',
  heroStart: '#FCD34D',
  heroEnd: '#D97706',
  onBanner: '#F8FAFC',
  scrim: '#020617B3',
};

export type Palette = typeof DARK;

const LIGHT: Palette = {
  ...DARK,
  page: '#F4F4F5',
  surface: '#FFFFFF',
  inset: '#FAFAFA',
  text: '#111827',
  muted: '#5B6472',
  border: '#E5E7EB',
  outline: '#858C99',
  good: '#166534',
  bad: '#B91C1C',
  info: '#0369A1',
  accent: '#D97706',
  accentText: '#B45309',
  accentOnTint: '#92400E',
};

export function paletteFor(scheme: Scheme): Palette {
  return scheme === 'dark' ? DARK : LIGHT;
}

/** A colour at 13%. */
export function tint(color: string): string {
  return `${color}21`;
}
