/** Design tokens shared by the phone app, its WebView pages and the admin console. */

export type ColorScheme = 'light' | 'dark';

/** Semantic colour of a status, notice or icon. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface Palette {
  background: string;
  surface: string;
  surfaceRaised: string;
  progressBackground: string;
  border: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  /** Fill only: too pale for text on the light background, where `primaryText` applies. */
  primary: string;
  primaryHighlight: string;
  primaryText: string;
  onPrimary: string;
  success: string;
  warning: string;
  danger: string;
  scrim: string;
}

const accentColors = { primary: '#7CC4FF', primaryHighlight: '#C4E4FF', onPrimary: '#0A0A0C' };

export const palettes: Record<ColorScheme, Palette> = {
  dark: {
    ...accentColors,
    background: '#0A0A0C',
    surface: '#141418',
    surfaceRaised: '#1C1C22',
    progressBackground: '#2A2A33',
    border: 'rgba(255,255,255,0.08)',
    text: '#F4F4F6',
    textSecondary: '#C9C9D1',
    textMuted: '#9494A0',
    primaryText: '#7CC4FF',
    success: '#5EEAD4',
    warning: '#FBBF24',
    danger: '#FF7A68',
    scrim: 'rgba(0,0,0,0.6)',
  },
  light: {
    ...accentColors,
    background: '#F4F4F6',
    surface: '#FFFFFF',
    surfaceRaised: '#EDEDF1',
    progressBackground: '#DEDEE4',
    border: 'rgba(0,0,0,0.09)',
    text: '#0A0A0C',
    textSecondary: '#3A3A44',
    textMuted: '#5C5C67',
    primaryText: '#135FA3',
    success: '#076A5A',
    warning: '#825400',
    danger: '#B22A18',
    scrim: 'rgba(10,10,12,0.4)',
  },
};

export const chartSeriesColors: Record<ColorScheme, readonly [string, string, string, string]> = {
  dark: ['#7CC4FF', '#FFA45C', '#A99BFF', '#5EEAD4'],
  light: ['#135FA3', '#D9641C', '#5B47E0', '#076A5A'],
};

export const radii = {
  input: 14,
  notice: 18,
  row: 22,
  summary: 24,
  panel: 26,
  sheet: 38,
  pill: 999,
} as const;

export const spacing = { gutter: 16, cardPadding: 15, gap: 9 } as const;

export const heights = { button: 54, input: 46, touchTarget: 44, chip: 34, badge: 22, tabBar: 66 } as const;

/** CSS filter that turns light map tiles into the dark basemap. */
export const DARK_TILE_FILTER = 'invert(1) hue-rotate(180deg) saturate(0.8) contrast(0.88)';

const toneColorKeys = {
  primary: 'primaryText',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  neutral: 'textMuted',
} as const satisfies Record<Tone, keyof Palette>;

export function getToneColor(palette: Palette, tone: Tone): string {
  return palette[toneColorKeys[tone]];
}

/** Returns the tone at 12% opacity; text in `getToneColor` passes WCAG AA on it. */
export function getToneTint(palette: Palette, tone: Tone): string {
  return `${getToneColor(palette, tone)}1F`;
}

/** Returns the palette as CSS custom properties, for example `--textMuted`. */
export function getCssVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries({ ...palettes[scheme] }).map(([name, color]) => [`--${name}`, color]),
  );
}

/** The product's mark and gate icon: stroked paths on a 24-unit grid, to match the Lucide icons. */
export const GATE_ICON_PATHS = [
  'M3 4h18M5 4v12M19 4v12M12 4v3',
  'M8.5 8h7v5.5h-7zM9 10h6M9 11.8h6',
  'M3 20c1.5-1.3 3-1.3 4.5 0s3 1.3 4.5 0 3-1.3 4.5 0 3 1.3 4.5 0',
] as const;
