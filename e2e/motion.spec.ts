import type {Locator} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {clickButton, getButton} from './support/navigation';

const BOUNCE_SCALE_THRESHOLD = 1.15;
/** Longer than a bounce, so that an animation would have been recorded. */
const OBSERVATION_MS = 500;

/** Returns a function that lists every transform set inside `locator` since this call. */
async function recordTransforms(locator: Locator) {
  const transforms = await locator.evaluateHandle(root => {
    const recorded: {scale: number; isIdentity: boolean}[] = [];
    new MutationObserver(mutations => {
      for (const {target} of mutations) {
        const matrix = new DOMMatrix(
          getComputedStyle(target as Element).transform,
        );
        recorded.push({scale: matrix.a, isIdentity: matrix.isIdentity});
      }
    }).observe(root, {attributeFilter: ['style'], subtree: true});
    return recorded;
  });
  return async () =>
    (await transforms.jsonValue()).filter(({isIdentity}) => !isIdentity);
}

test.beforeEach(async ({phone, server}) => {
  const djId = await server.getDemoId('djs', 'Madra Vey');
  await phone.launch({
    account: await server.createAccount(),
    link: `setlight://djs/${djId}`,
  });
});

test('Follow bounces when it is pressed', async ({page}) => {
  const followButton = getButton(page, 'Follow Madra Vey');
  const listTransforms = await recordTransforms(followButton);

  await followButton.click();

  await expect
    .poll(async () =>
      Math.max(...(await listTransforms()).map(({scale}) => scale)),
    )
    .toBeGreaterThan(BOUNCE_SCALE_THRESHOLD);
});

test.describe('with Reduce Motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('Follow neither shrinks nor bounces', async ({page}) => {
    const followButton = getButton(page, 'Follow Madra Vey');
    const listTransforms = await recordTransforms(followButton);

    await followButton.click({delay: 200});
    await expect(getButton(page, 'Following Madra Vey')).toBeVisible();
    await page.waitForTimeout(OBSERVATION_MS);

    expect(await listTransforms()).toEqual([]);
  });

  test('a skeleton does not animate', async ({page, phone}) => {
    await phone.holdRequests('/events');
    await clickButton(page, 'Back');
    await page.getByRole('tab', {name: 'Events'}).click();
    const listTransforms = await recordTransforms(
      page.getByRole('progressbar', {name: 'Loading'}).last(),
    );

    await page.waitForTimeout(OBSERVATION_MS);

    expect(await listTransforms()).toEqual([]);
  });
});
