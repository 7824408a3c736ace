import { Platform, type TextStyle } from 'react-native';

export const TEXT_STYLES = {
  display: { fontSize: 56, lineHeight: 66, fontWeight: '700' },
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600', letterSpacing: -0.3 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '500', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: -0.2 },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: -0.2 },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: -0.2 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** Text that is large already grows less, as in the systems' own type scales. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1,
  largeTitle: 1.2,
  heading: 1.5,
  section: 1.6,
  button: 1.6,
  badge: 1.4,
  tab: 1.1,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE;
}

export const MONOSPACE_FONT_FAMILY = Platform.select({
  android: 'monospace',
  windows: 'Consolas',
  default: 'Menlo',
});
