const brand = {
  navy: '#002D72',
  royal: '#0A47A3',
  sky: '#38BDF8',
  teal: '#0D9488',
  onNavy: '#FFFFFF',
  mutedOnNavy: '#C9DAFF',
  photoBackdrop: '#000000',
  focusRing: 'rgba(56, 189, 248, 0.35)',
};

const light = {
  ...brand,
  page: '#F8F9FF',
  card: '#FFFFFF',
  tint: '#EAF0FF',
  stripe: '#F4F7FF',
  text: '#0F172A',
  muted: '#526077',
  primary: '#002D72',
  onPrimary: '#FFFFFF',
  divider: '#E2E8F0',
  inputBorder: '#8290A7',
  focus: '#0284C7',
  good: '#046D40',
  goodBackground: '#E3F6EC',
  error: '#BA1A1A',
  onError: '#FFFFFF',
  errorBackground: '#FFEDEA',
  amber: '#D97706',
  violet: '#7C5CDB',
  scrim: 'rgba(10, 18, 36, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.05)',
};

const dark: Colors = {
  ...brand,
  page: '#0A1224',
  card: '#131E36',
  tint: '#1B2A4A',
  stripe: '#172440',
  text: '#EAF1FF',
  muted: '#A3B1C9',
  primary: '#A9C2FF',
  onPrimary: '#001A48',
  divider: '#26365A',
  inputBorder: '#66779A',
  focus: '#38BDF8',
  good: '#6EE7A8',
  goodBackground: '#10362B',
  error: '#FFB4AB',
  onError: '#5C0005',
  errorBackground: '#3D1A20',
  amber: '#FBBF24',
  violet: '#C084FC',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

export const palettes = { light, dark };
