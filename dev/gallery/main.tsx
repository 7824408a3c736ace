// The gallery page's entry point. The screenshot runner drives it through `window.gallery`.

import { SidehopApp } from '@sidehop/ui';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { consoleCrashReporter } from '../device/consoleCrashReporter';
import { createScriptedEngine } from './engine/scriptedEngine';
import { setFontScale } from './fontScale';
import { COMPUTER_SERVICES, GALLERY_SERVICES } from './platformServices';
import { COMPUTER_STATE } from './samples/state';
import { GALLERY_STATES } from './states';

/** Layout events and list measurements follow a render by a few frames. */
const STABLE_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 180;

// The crash reporter logs a caught error instead, unless the state expects it.
const root = createRoot(document.getElementById('root') as HTMLElement, {
  onCaughtError: () => undefined,
});

function listStates() {
  return Object.entries(GALLERY_STATES).map(([name, { steps = [], isMain = false }]) => ({
    name,
    steps,
    isMain,
  }));
}

function renderState(name: string, deviceKind: 'phone' | 'desktop'): void {
  const galleryState = GALLERY_STATES[name];
  if (!galleryState) throw new Error(`The gallery has no state "${name}".`);
  const isComputer = deviceKind === 'desktop';
  const state = { ...(isComputer && COMPUTER_STATE), ...galleryState.state };
  const engine = createScriptedEngine({ ...galleryState, state });
  const services = {
    ...GALLERY_SERVICES,
    ...(isComputer && COMPUTER_SERVICES),
    ...galleryState.services,
  };
  flushSync(() => root.render(null));
  flushSync(() =>
    root.render(
      <SidehopApp
        engine={engine}
        platformServices={services}
        crashReporter={
          galleryState.isCrashExpected ? { reportError: () => undefined } : consoleCrashReporter
        }
      />,
    ),
  );
}

async function waitUntilStable(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    if (++stableFrameCount === STABLE_FRAME_COUNT) break;
  }
  observer.disconnect();
}

const gallery = { listStates, renderState, setFontScale, waitUntilStable };

declare global {
  interface Window {
    gallery: typeof gallery;
  }
}

window.gallery = gallery;
