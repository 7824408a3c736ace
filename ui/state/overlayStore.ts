import type { ReactNode } from 'react';
import { createStore } from 'zustand';

export interface Overlay {
  id: string;
  content: ReactNode;
  /** A `suspended` overlay belongs to a covered screen: it is invisible, and keeps its state. */
  status: 'open' | 'suspended' | 'closing';
}

interface OverlayState {
  /** From bottom to top. */
  overlays: Overlay[];
  setOverlay: (overlay: Overlay) => void;
  closeOverlay: (id: string) => void;
  removeOverlay: (id: string) => void;
}

function updateOverlay(overlays: Overlay[], id: string, changes: Partial<Overlay>): Overlay[] {
  return overlays.map((overlay) => (overlay.id === id ? { ...overlay, ...changes } : overlay));
}

export function createOverlayStore() {
  return createStore<OverlayState>((set) => ({
    overlays: [],
    setOverlay: (overlay) =>
      set(({ overlays }) => ({
        overlays: overlays.some(({ id }) => id === overlay.id)
          ? updateOverlay(overlays, overlay.id, overlay)
          : [...overlays, overlay],
      })),
    closeOverlay: (id) =>
      set(({ overlays }) => ({ overlays: updateOverlay(overlays, id, { status: 'closing' }) })),
    removeOverlay: (id) =>
      set(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) })),
  }));
}
