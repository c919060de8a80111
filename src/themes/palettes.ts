const darkPalette = {
  background: '#000000',
  text: '#FFFFFF',
  textMuted: '#A8A8A8',
  card: '#1C1C1C',
  input: '#222222',
  selection: '#3A3A3A',
  dialog: '#1C1C1C',
  secondaryButton: '#2C2C2C',
  toast: '#FFFFFF',
  tabBar: '#111111',
  border: '#363636',
  primary: '#62C268',
  onPrimary: '#000000',
  success: '#62C268',
  warning: '#FFA500',
  danger: '#FF6B6B',
  scrim: '#000000B3',
  ripple: '#FFFFFF29',
  shadow: '#00000000',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  background: '#FFFFFF',
  text: '#000000',
  textMuted: '#5F5F5F',
  card: '#F6F6F6',
  input: '#F1F1F1',
  selection: '#FFFFFF',
  dialog: '#FFFFFF',
  secondaryButton: '#F1F1F1',
  toast: '#444444',
  tabBar: '#F5F5F5',
  border: '#E0E0E0',
  primary: '#62C268',
  onPrimary: '#000000',
  success: '#256B29',
  warning: '#8A5200',
  danger: '#B71C1C',
  scrim: '#00000080',
  ripple: '#0000001F',
  shadow: '#00000029',
};

export const palettes = { light: lightPalette, dark: darkPalette };

export const TONE_COLORS = {
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  neutral: 'textMuted',
} as const satisfies Record<string, ColorName>;

export type Tone = keyof typeof TONE_COLORS;

/** Returns the color of `tone` at 12% opacity. */
export function getTint(palette: Palette, tone: Tone): string {
  return `${palette[TONE_COLORS[tone]]}1F`;
}
