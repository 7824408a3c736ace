import type { ShortcutKey } from '@sidehop/ui';

/** A focused control uses Enter itself. */
const CONTROL_SELECTOR = 'a, button, input, textarea, [tabindex="0"]';

export function subscribeToKeys(onKey: (key: ShortcutKey) => void): () => void {
  function handleKeyDown({ key, target, repeat, isComposing }: KeyboardEvent) {
    if (repeat || isComposing) return;
    const isOnControl = target instanceof Element && target.matches(CONTROL_SELECTOR);
    if (key === 'Escape' || (key === 'Enter' && !isOnControl)) onKey(key);
  }
  // react-native-web's TextInput stops the propagation of every key, Escape included.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
}
