/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from its parameter. */

import { getDevicePagePath } from '@sidehop/dev/preview/api';
import { launchChromium } from '@sidehop/dev/preview/chromium';
import type { PreviewDevice } from '@sidehop/dev/preview/server/device';
import { createPhoneConfigs } from '@sidehop/dev/preview/server/deviceConfigs';
import { buildPreviewBundle, startPreview } from '@sidehop/dev/preview/server/preview';
import type { Browser, BrowserContext } from 'playwright-core';
import { expect, test, vi } from 'vitest';

import { createTemporaryDirectory } from '../../contracts/nodeResources';
import { DeviceScreen, WAIT_OPTIONS } from './deviceScreen';

/** Collects the console errors and uncaught exceptions of the context's pages in `errors`. */
async function createContext(browser: Browser, baseURL: string, errors: unknown[]) {
  const context = await browser.newContext({
    baseURL,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(WAIT_OPTIONS.timeout);
  context.on('weberror', (webError) => errors.push(webError.error()));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return context;
}

export async function openScreen(context: BrowserContext, origin: string, device: PreviewDevice) {
  const page = await context.newPage();
  await page.goto(origin + getDevicePagePath(device.id));
  return new DeviceScreen(page.mainFrame(), device);
}

/**
 * `sender` is "Travel iPhone" and `receiver` is "Pixel 9", in receive mode. Both are past the
 * welcome screen. Whatever is left in `errors` at the end fails the test.
 */
export const it = test.extend({
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],

  bundle: [async ({}, provide) => provide(await buildPreviewBundle()), { scope: 'file' }],

  errors: async ({}, provide) => {
    const errors = [];
    // The engines run in this process, and report unexpected exceptions to its console.
    const spy = vi.spyOn(console, 'error').mockImplementation((...values) => errors.push(values));
    await provide(errors);
    spy.mockRestore();
    expect(errors).toEqual([]);
  },

  /** Each call starts the two devices on the same data, and stops the previous ones. */
  launchPreview: async ({ bundle }, provide) => {
    const { directory: dataDirectory, dispose } = createTemporaryDirectory();
    let preview;
    await provide(async () => {
      await preview?.close();
      preview = await startPreview({ deviceConfigs: createPhoneConfigs(), dataDirectory, bundle });
      return preview;
    });
    await preview?.close();
    dispose();
  },

  preview: async ({ launchPreview }, provide) => provide(await launchPreview()),

  context: async ({ browser, errors, preview }, provide) => {
    const context = await createContext(browser, preview.origin, errors);
    await provide(context);
    await context.close();
  },

  sender: async ({ context, preview }, provide) => {
    const device = preview.devices[0];
    await device.engine.completeWelcome();
    await provide(await openScreen(context, preview.origin, device));
  },

  receiver: async ({ context, preview }, provide) => {
    const device = preview.devices[1];
    await device.engine.completeWelcome();
    await device.engine.startReceiving();
    await provide(await openScreen(context, preview.origin, device));
  },
});
