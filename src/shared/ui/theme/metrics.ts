export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const radius = { small: 6, input: 12, card: 16, panel: 20, pill: 26 } as const;

export const size = {
  hairline: 1,
  accentLine: 3,
  swatch: 12,
  smallIcon: 18,
  icon: 22,
  largeIcon: 32,
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  button: 52,
  thumbnail: 56,
  header: 64,
  largeTile: 72,
  resultPanel: 86,
  photo: 96,
  chart: 180,
  /** The narrowest that a field may get before its neighbour moves to the next line. */
  field: 120,
  phone: 375,
  dialog: 420,
  shortestTablet: 560,
  column: 640,
  twoPanes: 740,
  page: 1120,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
