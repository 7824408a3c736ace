import { launchChromium } from '@sidehop/dev/preview/chromium';
import { DESKTOP_DISPLAY, PHONE_DISPLAY } from '@sidehop/dev/screenshots/displays';
import { openGalleryPage, serveGallery } from '@sidehop/dev/screenshots/galleryPage';
import { afterAll, describe, expect, test } from 'vitest';

import { findSeriousViolations } from './support/accessibility';

// The page is opened before the tests are declared, because only it can list the states.
const [server, browser] = await Promise.all([serveGallery(), launchChromium()]);
afterAll(() => Promise.all([server.close(), browser.close()]));

describe.each([PHONE_DISPLAY, DESKTOP_DISPLAY])('on a $kind', async (display) => {
  const gallery = await openGalleryPage(browser, server.origin, display);

  test.each(gallery.states)('$name has no console error or serious axe finding', async (state) => {
    await gallery.showState(state);

    for (const colorScheme of ['light', 'dark']) {
      await gallery.setColorScheme(colorScheme);
      expect.soft(await findSeriousViolations(gallery.page.mainFrame()), colorScheme).toEqual([]);
    }
    expect(gallery.takeErrors()).toEqual([]);
  });
});
