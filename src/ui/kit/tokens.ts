export const COLORS = {
  background: '#101113',
  surface: '#1A1C1F',
  raised: '#26292D',
  line: '#363A40',
  text: '#F4F5F2',
  muted: '#A3A8AF',
  accent: '#D4FF3A',
  onAccent: '#101113',
  danger: '#FF7A6B',
  scrim: 'rgba(6, 7, 8, 0.62)',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONTS = {
  regular: 'Archivo_400Regular',
  medium: 'Archivo_500Medium',
  semiBold: 'Archivo_600SemiBold',
  bold: 'Archivo_700Bold',
  display: 'Archivo_800ExtraBold_Italic',
} as const;

/** Lengths are in points. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 6, sheet: 14 } as const;
export const GUTTER = 16;
export const TARGET_SIZE = 44;

/** The limit on the system's text scale for text that shares its row with other columns. */
export const COLUMN_MAX_FONT_SCALE = 1.4;

export const MOTION_MS = 180;
