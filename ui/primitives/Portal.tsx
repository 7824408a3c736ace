import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Overlay } from '../state/overlayStore';
import { useStores } from '../state/stores';
import { InertView } from './InertView';

export const OVERLAY_EXIT_MS = 220;

/** False inside a screen that another covers. That screen's overlays are suspended meanwhile. */
export const ScreenFocusContext = createContext(true);

/** False in an overlay that is closing or suspended, whose content must then hide itself. */
export const OverlayOpenContext = createContext(true);

/**
 * Renders `children` in `PortalHost`, above every screen, because macOS has no `Modal`. They see
 * the contexts of the host, not those around the `Portal`.
 */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const { setOverlay, closeOverlay } = useStores().overlayStore.getState();
  const status = useContext(ScreenFocusContext) ? 'open' : 'suspended';

  useLayoutEffect(() => Keyboard.dismiss(), [status]);
  useLayoutEffect(() => () => closeOverlay(id), [id, closeOverlay]);
  useLayoutEffect(
    () => setOverlay({ id, content: children, status }),
    [id, children, status, setOverlay],
  );

  return null;
}

function OverlayLayer({ overlay, isTopmost }: { overlay: Overlay; isTopmost: boolean }) {
  const { id, status, content } = overlay;
  const { removeOverlay } = useStores().overlayStore.getState();

  useEffect(() => {
    if (status !== 'closing') return undefined;
    const timeout = setTimeout(() => removeOverlay(id), OVERLAY_EXIT_MS);
    return () => clearTimeout(timeout);
  }, [id, status, removeOverlay]);

  return (
    <InertView isInert={!isTopmost} style={styles.layer}>
      <OverlayOpenContext value={status === 'open'}>{content}</OverlayOpenContext>
    </InertView>
  );
}

export function PortalHost({ children }: { children: ReactNode }) {
  const overlays = useStore(useStores().overlayStore, (state) => state.overlays);
  const topmostOverlay = overlays.filter(({ status }) => status === 'open').at(-1);
  return (
    <>
      <InertView isInert={topmostOverlay !== undefined} style={styles.screens}>
        {children}
      </InertView>
      {overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTopmost={overlay === topmostOverlay} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
});
