// react-native-web has no font scale, so this imitates a phone's large-text setting.

import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** `maxFontSizeMultiplier` never reaches the DOM, so it is read from React's tree. */
function findMaxFontScale(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber | null) : null;
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
}

/** Chromium applies `text-size-adjust` only while it emulates a mobile device. */
function scaleText(element: HTMLElement, fontScale: number): void {
  element.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}

export function setFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  scaleText(document.body, fontScale);
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      scaleText(element, Math.min(fontScale, findMaxFontScale(element)));
    }
  }).observe(document.body, { subtree: true, childList: true });
}
