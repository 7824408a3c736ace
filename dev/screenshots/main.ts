import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '../preview/chromium';
import { DESKTOP_DISPLAY, PHONE_DISPLAY, SMALL_PHONE_DISPLAY, type Display } from './displays';
import { openGalleryPage, serveGallery, type GalleryPage, type StateSummary } from './galleryPage';

const COLOR_SCHEMES = ['light', 'dark'] as const;

const { values: options } = parseArgs({
  options: {
    'output-dir': { type: 'string', default: 'screenshots' },
    /** A regular expression that selects states by name. */
    states: { type: 'string', default: '' },
    /** Uses a 320 × 568 phone. */
    small: { type: 'boolean', default: false },
    /** Renders the phone's text at 200%. */
    'large-text': { type: 'boolean', default: false },
  },
});

// npm runs a script in the repository's root, and reports the caller's directory in INIT_CWD.
const outputDirectory = path.resolve(process.env.INIT_CWD ?? '', options['output-dir']);
const statePattern = new RegExp(options.states);
const phoneDisplay: Display = {
  ...(options.small ? SMALL_PHONE_DISPLAY : PHONE_DISPLAY),
  fontScale: options['large-text'] ? 2 : 1,
};

/** Resolves with the errors that occurred. */
async function captureState(gallery: GalleryPage, state: StateSummary, display: Display) {
  try {
    await gallery.showState(state);
    for (const colorScheme of COLOR_SCHEMES) {
      await gallery.setColorScheme(colorScheme);
      await gallery.page.screenshot({
        path: path.join(outputDirectory, `${state.name}.${colorScheme}.${display.kind}.png`),
        animations: 'disabled',
      });
    }
    return gallery.takeErrors();
  } catch (error) {
    return [...gallery.takeErrors(), String(error)];
  }
}

/** Resolves with the number of states that it selected. */
async function captureDisplay(display: Display): Promise<number> {
  const gallery = await openGalleryPage(browser, server.origin, display);
  const states = gallery.states.filter(({ name }) => statePattern.test(name));
  for (const state of states) {
    for (const error of await captureState(gallery, state, display)) {
      console.error(`${state.name} (${display.kind}): ${error}`);
      process.exitCode = 1;
    }
  }
  return states.length;
}

const [server, browser] = await Promise.all([serveGallery(), launchChromium()]);
try {
  const [stateCount] = await Promise.all([phoneDisplay, DESKTOP_DISPLAY].map(captureDisplay));
  if (stateCount === 0) throw new Error(`No state matches --states "${options.states}".`);
  if (!process.exitCode) console.log(`Captured ${stateCount} states in ${outputDirectory}`);
} finally {
  await Promise.all([server.close(), browser.close()]);
}
