export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  badge: 6,
  field: 12,
  card: 16,
  dialog: 18,
  photo: 28,
  pill: 999,
} as const;

export const sizes = {
  border: 1,
  focusBorder: 2,
  stripe: 5,
  iconSmall: 16,
  icon: 22,
  iconLarge: 28,
  logoIcon: 36,
  fieldRow: 44,
  touchTarget: 48,
  control: 56,
  iconCircle: 64,
  logo: 64,
  timeColumn: 72,
  thumbnail: 72,
  iconCircleLarge: 88,
  avatarLarge: 88,
  swipeAction: 88,
  minCardOutline: 88,
  minTextColumn: 128,
  portraitSmall: 144,
  portrait: 184,
  scanFeedbackShort: 108,
  scanFeedback: 196,
  dialogWidth: 420,
} as const;

export const MOTION_DURATION_MS = 200;
export const PRESSED_OPACITY = 0.6;
