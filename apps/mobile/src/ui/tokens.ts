export const space = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;

export const size = {
  radius: 10,
  /** The smallest thing that a thumb is asked to hit. */
  target: 48,
  mainButton: 56,
  row: 64,
  icon: 24,
  stroke: 2,
  heavyRule: 3,
  /** The widest that content grows on a tablet or a desktop. */
  column: 560,
} as const;

export const MOTION_MS = 180;

/** Large type grows less than body text, as in the system's own apps, so that long words still fit a line. */
export const typeScale = {
  verdict: { fontSize: 32, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6, maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5, maxScale: 1.3 },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.2, maxScale: 1.65 },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '700', letterSpacing: 0, maxScale: 2 },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400', letterSpacing: 0, maxScale: 2 },
  /** Buttons, which are often pinned and must leave room for the content. */
  action: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: 0, maxScale: 1.5 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700', letterSpacing: 0, maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: 0, maxScale: 2 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0, maxScale: 1.1 },
} as const;

export type TextVariant = keyof typeof typeScale;
