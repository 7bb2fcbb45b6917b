export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 6, input: 10, button: 12, card: 14, hero: 18, sheet: 20, disc: 999 } as const;
export const MAX_WIDTH = { narrow: 480, form: 720, list: 1024 } as const;
export const TOUCH_TARGET = 44;

/** A column that is centred and capped on wide screens. */
export function centered(width: keyof typeof MAX_WIDTH) {
  return { width: '100%', maxWidth: MAX_WIDTH[width], alignSelf: 'center' } as const;
}
