import { createContext, useContext } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

export const PAGE_MARGIN = 16;
export const CARD_RADIUS = 26;
export const SHEET_RADIUS = 38;
export const SHEET_WIDTH = 480;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
export const ONE_COLUMN_MAX_WIDTH = 600;
export const TWO_COLUMN_MAX_WIDTH = 932;
export const COLUMN_GAP = 56;

// Windows draws a rectangular shadow even behind a rounded view.
const hasShadows = Platform.OS !== 'windows';
export const RAISED_SHADOW = hasShadows ? '0 4px 12px rgba(0, 0, 0, 0.12)' : undefined;
export const FLOATING_SHADOW = hasShadows ? '0 8px 24px rgba(0, 0, 0, 0.14)' : undefined;

const MIN_WIDE_WIDTH = 840;
const MIN_REGULAR_WIDTH = 340;
const MIN_REGULAR_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.5;

/** A host whose `Dimensions` do not follow its window provides the measured size here. */
export const WindowSizeContext = createContext<{ width: number; height: number } | null>(null);

export function useLayout() {
  const { fontScale, ...reportedSize } = useWindowDimensions();
  const { width, height } = useContext(WindowSizeContext) ?? reportedSize;
  return {
    width,
    height,
    isWide: width >= MIN_WIDE_WIDTH,
    /** A narrow window or large text: parts that share a line must stack. */
    isCompact: Math.min(width, SHEET_WIDTH) / fontScale < MIN_REGULAR_WIDTH,
    /** A low window or large text: pictures must shrink or go. */
    isShort: height < MIN_REGULAR_HEIGHT || fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
