import type {Page} from '@playwright/test';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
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

/** Writes `screenshots/NAME-390.png` and `screenshots/NAME-320.png`. `name` may contain a directory. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A control under the pointer would show its hover state.
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForStableLayout(page);
    await waitForImages(page);
    await page.screenshot({path: `screenshots/${name}-${viewport.width}.png`});
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await waitForStableLayout(page);
}
