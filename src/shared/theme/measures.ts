export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  huge: 32,
} as const;

export const corner = {
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  hero: 32,
  pill: 999,
} as const;

/** Heights for a bare thumb, and for a gloved one. */
export const touch = { least: 48, glove: 56 } as const;

export const typeface = {
  display: { fontSize: 32, fontWeight: '800' },
  title: { fontSize: 22, fontWeight: '800' },
  heading: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, fontWeight: '400' },
  small: { fontSize: 14, fontWeight: '400' },
  tag: { fontSize: 14, fontWeight: '700' },
  overline: {
    fontSize: 13,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;
