import type { Appearance } from '@/domain/settings/settings';

export type Scheme = 'dark' | 'light';

const NEUTRALS = {
  dark: {
    page: '#0D1527',
    surface: '#1A2744',
    inset: '#162035',
    text: '#E2E8F0',
    muted: '#94A3B8',
    border: '#2D3F63',
    outline: '#64748B',
    good: '#22C55E',
    bad: '#F98080',
  },
  light: {
    page: '#F4F4F5',
    surface: '#FFFFFF',
    inset: '#FAFAFA',
    text: '#111827',
    muted: '#5B6472',
    border: '#E5E7EB',
    outline: '#858C99',
    good: '#166534',
    bad: '#B91C1C',
  },
};

const EITHER_SCHEME = { ink: '#1C1917', onBanner: '#F8FAFC', scrim: '#020617B3' };

/** Text on these is in the `onBanner` colour. */
export const BANNER_GRADIENTS = { soon: ['#334155', '#1E293B'], overdue: ['#991B1B', '#7F1D1D'] } as const;

/** Each accent from lightest to darkest. Ink is legible on the first three. */
const SHADES = {
  amber: { pale: '#FCD34D', bright: '#F59E0B', full: '#D97706', deep: '#B45309', deepest: '#92400E' },
  sky: { pale: '#7DD3FC', bright: '#38BDF8', full: '#0B92D5', deep: '#0369A1', deepest: '#075985' },
  emerald: { pale: '#6EE7B7', bright: '#34D399', full: '#08A070', deep: '#047857', deepest: '#065F46' },
  rose: { pale: '#FECDD3', bright: '#FC8A9B', full: '#F5506D', deep: '#BE123C', deepest: '#9F1239' },
  violet: { pale: '#DDD6FE', bright: '#B5A0FB', full: '#9A74F8', deep: '#6D28D9', deepest: '#5B21B6' },
};

export function paletteFor(scheme: Scheme, accent: Appearance['accent']) {
  const { pale, bright, full, deep, deepest } = SHADES[accent];
  const accents = {
    dark: { accent: bright, accentText: bright, accentOnTint: bright },
    light: { accent: full, accentText: deep, accentOnTint: deepest },
  };
  // The second chart colour has to differ from the accent.
  const second = SHADES[accent === 'sky' ? 'amber' : 'sky'];
  const info = scheme === 'dark' ? second.bright : second.deepest;
  return { ...NEUTRALS[scheme], ...EITHER_SCHEME, ...accents[scheme], info, heroStart: pale, heroEnd: full };
}

export type Palette = ReturnType<typeof paletteFor>;

/** A colour at 13%. */
export function tint(color: string): string {
  return `${color}21`;
}
