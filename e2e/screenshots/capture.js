const path = require('node:path');
const { signInToApi } = require('../support/server');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 350;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

/** Saves the current state as `screenshots/<width>-<scheme>/<name>.png`, at both sizes in light and dark. */
const captureScreen = async (page, name) => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${viewport.width}-${colorScheme}`, `${name}.png`) });
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await page.emulateMedia({ colorScheme: 'light' });
};

let seededAdvocate;

/** Returns the owner of the seeded practice. The session is shared, since an email gets five codes an hour. */
const getSeededAdvocate = () => (seededAdvocate ??= signInToApi('meera.rao@example.com'));

module.exports = { captureScreen, getSeededAdvocate };
