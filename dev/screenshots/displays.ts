export interface Display {
  /** The last part of a screenshot's name. */
  kind: 'phone' | 'desktop';
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

export const PHONE_DISPLAY: Display = {
  kind: 'phone',
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 50, bottom: 34 },
  fontScale: 1,
};

export const SMALL_PHONE_DISPLAY: Display = {
  kind: 'phone',
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
  fontScale: 1,
};

export const DESKTOP_DISPLAY: Display = {
  kind: 'desktop',
  viewport: { width: 1000, height: 700 },
  safeAreaInsets: { top: 0, bottom: 0 },
  fontScale: 1,
};
