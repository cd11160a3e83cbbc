import type {Page} from '@playwright/test';

interface Display {
  fileSuffix: string;
  viewport: {width: number; height: number};
  fontScale: number;
}

const DEFAULT_DISPLAY: Display = {
  fileSuffix: '390',
  viewport: {width: 390, height: 844},
  fontScale: 1,
};
const DISPLAYS: Display[] = [
  DEFAULT_DISPLAY,
  {fileSuffix: '320', viewport: {width: 320, height: 568}, fontScale: 1},
  {...DEFAULT_DISPLAY, fileSuffix: 'large-text', fontScale: 2},
];
const STABLE_FRAME_COUNT = 10;
const MAX_FRAME_COUNT = 60;

/** Waits until the DOM stops changing, or for `MAX_FRAME_COUNT` frames if it keeps animating. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let lastChangeIndex = 0;
      let lastHtml = '';
      for (let index = 0; index < maxFrameCount; index++) {
        await new Promise(requestAnimationFrame);
        if (document.body.innerHTML !== lastHtml) {
          lastHtml = document.body.innerHTML;
          lastChangeIndex = index;
        } else if (index - lastChangeIndex >= stableFrameCount) {
          return;
        }
      }
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

function waitForImages(page: Page): Promise<unknown> {
  return page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
}

async function applyDisplay(page: Page, {viewport, fontScale}: Display) {
  // After a large resize, an open sheet can stop at a position for the old
  // height. A second resize, by one pixel, makes it compute the position again.
  const isResize = viewport.height !== page.viewportSize()?.height;
  if (isResize && (await page.getByRole('dialog').count()) > 0) {
    await page.setViewportSize({...viewport, height: viewport.height + 1});
    await waitForStableLayout(page);
  }
  await page.setViewportSize(viewport);
  await page.evaluate(state => window.fakeDevice?.update(state), {fontScale});
  await waitForStableLayout(page);
}

/**
 * Writes `NAME-390.png`, `NAME-320.png` and `NAME-large-text.png` to
 * `screenshots/`. `name` may contain a directory.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A control under the pointer would show its hover state.
  await page.mouse.move(0, 0);
  // The server's web pages and emails have no device, and so no font scale.
  const isApp = await page.evaluate(() => window.fakeDevice !== undefined);
  const displays = DISPLAYS.filter(({fontScale}) => isApp || fontScale === 1);
  for (const display of displays) {
    await applyDisplay(page, display);
    await waitForImages(page);
    await page.screenshot({
      path: `screenshots/${name}-${display.fileSuffix}.png`,
      // A picture in CSS pixels takes a quarter of the time.
      scale: display === DEFAULT_DISPLAY ? 'device' : 'css',
    });
  }
  await applyDisplay(page, DEFAULT_DISPLAY);
}
