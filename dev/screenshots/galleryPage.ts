import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { SAMPLE_NOW } from '../gallery/samples/time';
import type { Step } from '../gallery/steps';
import { buildBrowserBundle } from '../preview/bundle';
import type { LoopbackServer } from '../preview/loopbackServer';
import { serveBundle } from '../preview/staticServer';
import type { Display } from './displays';

const STEP_TIMEOUT_MS = 15_000;
const LONG_PRESS_MS = 700;

export type StateSummary = ReturnType<Window['gallery']['listStates']>[number];

export interface GalleryPage {
  page: Page;
  /** Every state on a phone, and the main ones on a desktop. */
  states: StateSummary[];
  /** Renders the app anew, and performs the steps of `state`. */
  showState: (state: StateSummary) => Promise<void>;
  setColorScheme: (colorScheme: 'light' | 'dark') => Promise<void>;
  /** Returns the console errors and uncaught exceptions since the previous call. */
  takeErrors: () => string[];
}

export async function serveGallery(): Promise<LoopbackServer> {
  return serveBundle(
    await buildBrowserBundle(path.join(import.meta.dirname, '../gallery/main.tsx')),
  );
}

async function performStep(page: Page, step: Step): Promise<void> {
  const timeout = STEP_TIMEOUT_MS;
  if (step.action === 'type') {
    await page.getByRole('textbox', { name: step.label, exact: true }).fill(step.text, { timeout });
    return;
  }
  const delay = step.action === 'longPress' ? LONG_PRESS_MS : 0;
  await page.getByRole(step.role, { name: step.name, exact: true }).click({ delay, timeout });
  // The pointer would otherwise leave a hover state in the screenshot.
  await page.mouse.move(0, 0);
}

async function createPage(browser: Browser, display: Display): Promise<Page> {
  const page = await browser.newPage({
    viewport: display.viewport,
    deviceScaleFactor: 2,
    isMobile: display.kind === 'phone',
    reducedMotion: 'reduce',
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: display.safeAreaInsets });
  await page.clock.setFixedTime(SAMPLE_NOW);
  return page;
}

export async function openGalleryPage(
  browser: Browser,
  origin: string,
  display: Display,
): Promise<GalleryPage> {
  const page = await createPage(browser, display);
  const waitUntilStable = () => page.evaluate(() => window.gallery.waitUntilStable());
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  await page.goto(origin);
  if (errors.length > 0) throw new Error(`The gallery page failed to load:\n${errors.join('\n')}`);
  if (display.fontScale !== 1) {
    await page.evaluate((fontScale) => window.gallery.setFontScale(fontScale), display.fontScale);
  }

  const allStates = await page.evaluate(() => window.gallery.listStates());

  return {
    page,
    states: allStates.filter(({ isMain }) => isMain || display.kind === 'phone'),
    async showState({ name, steps }) {
      await page.evaluate((args) => window.gallery.renderState(...args), [
        name,
        display.kind,
      ] as const);
      for (const step of steps) await performStep(page, step);
      await waitUntilStable();
    },
    async setColorScheme(colorScheme) {
      await page.emulateMedia({ colorScheme });
      await waitUntilStable();
    },
    takeErrors: () => errors.splice(0),
  };
}
