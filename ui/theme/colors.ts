import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#E4E4E9',
  /** The tab bar, round buttons, menus and the discs behind devices. */
  raised: '#FFFFFF',
  raisedBorder: '#E4E4E9',
  text: '#000000',
  mutedText: '#6A6A70',
  separator: '#D9D9DE',
  accent: '#DB003A',
  accentTint: '#FFEDF1',
  primary: '#DB003A',
  onPrimary: '#FFFFFF',
  success: '#157A3C',
  successTint: '#E3F6EA',
  warning: '#8A5300',
  warningTint: '#FFF3DC',
  danger: '#B3260A',
  dangerTint: '#FDEAE5',
  backdrop: 'rgba(0, 0, 0, 0.46)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  raised: '#262628',
  raisedBorder: '#343436',
  text: '#FFFFFF',
  mutedText: '#AEAEB4',
  separator: '#3A3A3C',
  accent: '#FF5C7C',
  accentTint: '#3A1420',
  success: '#4CD47F',
  successTint: '#12301E',
  warning: '#FFC15E',
  warningTint: '#38290D',
  danger: '#FF8A70',
  dangerTint: '#3D1A12',
  backdrop: 'rgba(0, 0, 0, 0.56)',
};

const DARK_SHEET_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#1C1C1E',
  surface: '#2C2C2E',
  fill: '#3A3A3C',
  raised: '#2C2C2E',
};

export const TONE_COLORS = {
  neutral: { foreground: 'text', tint: 'fill' },
  accent: { foreground: 'accent', tint: 'accentTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

/** True inside a sheet, whose dark colours are one step lighter than the screen's. */
export const SheetThemeContext = createContext(false);

export const ColorsContext = createContext(LIGHT_COLORS);

/** Subscribes to the system's appearance. Inside the app, `useColors` shares one subscription. */
export function useSystemColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  const colors = useContext(ColorsContext);
  const isInSheet = useContext(SheetThemeContext);
  return isInSheet && colors === DARK_COLORS ? DARK_SHEET_COLORS : colors;
}

/** `hexColor` has the form `#RRGGBB`, and `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
