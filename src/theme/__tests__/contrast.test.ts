import Color from 'color';
import { ACCENTS } from '@/domain/settings/settings';
import { paletteFor, tint } from '../palette';

const PAIRS = (['dark', 'light'] as const).flatMap((scheme) => ACCENTS.map((accent) => [scheme, accent] as const));

function lowestContrast(foregrounds: string[], backgrounds: string[]): number {
  return Math.min(...foregrounds.flatMap((text) => backgrounds.map((ground) => Color(text).contrast(Color(ground)))));
}

describe.each(PAIRS)('%s with %s passes WCAG AA', (scheme, accent) => {
  const palette = paletteFor(scheme, accent);
  const { page, surface, inset, text, muted, accentText, accentOnTint, good, bad, info } = palette;

  it('for text on every ground', () => {
    expect(lowestContrast([text, muted, accentText, good, bad, info], [page, surface, inset])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it('for ink on buttons and the hero', () => {
    expect(lowestContrast([palette.ink], [palette.accent, palette.heroStart, palette.heroEnd])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it.each([muted, accentOnTint, info, bad])('for a badge in %s', (color) => {
    const ground = Color(surface).mix(Color(color), Color(tint(color)).alpha());

    expect(lowestContrast([color], [ground.hex()])).toBeGreaterThanOrEqual(4.5);
  });

  it('for the edges of controls', () => {
    expect(lowestContrast([palette.outline, palette.accent], [surface])).toBeGreaterThanOrEqual(3);
  });
});
