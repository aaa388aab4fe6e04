export const lightColors = {
  background: '#F4F2F0',
  surface: '#FFFFFF',
  surfaceVariant: '#EBE7E2',
  surfaceSelected: '#FFFFFF',
  inputBackground: '#F4F2F0',
  textPrimary: '#1C1917',
  textSecondary: '#6B645E',
  outline: '#E7E3DF',
  outlineStrong: '#CFC8C2',
  primary: '#C2500A',
  onPrimary: '#FFFFFF',
  primaryText: '#B4470A',
  primaryContainer: '#FDEEDF',
  success: '#047857',
  successContainer: '#E3F6EC',
  error: '#BE123C',
  errorContainer: '#FDEBEE',
  warning: '#92560A',
  warningContainer: '#FDF3D8',
  info: '#2F6186',
  infoContainer: '#E6F0F7',
  accent: '#E8720C',
  chartSecondary: '#4E423A',
  chartTertiary: '#7FA3BD',
  chartQuaternary: '#8B6BBF',
  navigationBackground: '#2E2824',
  navigationSelected: '#4B4643',
  navigationText: '#CFC8C2',
  onDark: '#FFFFFF',
  badge: '#E11D48',
  headerGradient: '#F3B07A',
  backdrop: 'rgba(20, 18, 16, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#141210',
  surface: '#1F1C1A',
  surfaceVariant: '#2A2623',
  surfaceSelected: '#453F3A',
  inputBackground: '#2A2623',
  textPrimary: '#FAFAF9',
  textSecondary: '#A8A29E',
  outline: '#332F2B',
  outlineStrong: '#4F4944',
  primary: '#F58A24',
  onPrimary: '#1C1917',
  primaryText: '#FFA552',
  primaryContainer: '#3D2A17',
  success: '#34D399',
  successContainer: '#16302A',
  error: '#FDA4AF',
  errorContainer: '#3D1D23',
  warning: '#FBBF24',
  warningContainer: '#3A2C14',
  info: '#8FC1E6',
  infoContainer: '#1D2C38',
  accent: '#F58A24',
  chartSecondary: '#D6CCC2',
  chartTertiary: '#7FA3BD',
  chartQuaternary: '#A98BDB',
  navigationBackground: '#35302C',
  navigationSelected: '#514D4A',
  navigationText: '#CFC8C2',
  onDark: '#FFFFFF',
  badge: '#E11D48',
  headerGradient: '#96500A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const chartSeries: ColorName[] = [
  'accent',
  'chartSecondary',
  'chartTertiary',
  'success',
  'chartQuaternary',
  'error',
];

export function getSeriesColor(colors: Colors, seriesIndex: number): string {
  return colors[chartSeries[seriesIndex] ?? 'outlineStrong'];
}
