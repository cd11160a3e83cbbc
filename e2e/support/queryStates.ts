import {expect, type Page} from '@playwright/test';

import {getButton} from './navigation';
import type {ApiPath, Phone} from './Phone';
import {captureScreen} from './screenshots';

export interface QueryScreen {
  /** The prefix of the files in `screenshots/states/`. */
  name: string;
  /** The request that the screen cannot render without. */
  apiPath: ApiPath;
  /** False for a form or a search, which reports being offline on its next request. */
  hasOfflineBanner?: boolean;
}

/** Waits for `text` on the top screen, then writes `screenshots/states/NAME`. */
export async function captureState(page: Page, name: string, text: string) {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
  await captureScreen(page, `states/${name}`);
}

/**
 * Calls `openScreen`, then captures the states `error`, `offline-uncached`,
 * `loading`, `loaded` and `offline`.
 */
export async function captureQueryStates(
  {page, phone}: {page: Page; phone: Phone},
  {name, apiPath, hasOfflineBanner = true}: QueryScreen,
  openScreen: () => Promise<void>,
) {
  const skeletons = page.getByRole('progressbar', {name: 'Loading'});

  const restoreRequests = await phone.failRequests(apiPath);
  await openScreen();
  await captureState(page, `${name}-error`, 'That didn’t load');

  await phone.setAirplaneMode(true);
  await getButton(page, 'Try again').click();
  await captureState(page, `${name}-offline-uncached`, 'you’re back online');
  await restoreRequests();

  // A query without data refetches on reconnection.
  const releaseRequests = await phone.holdRequests(apiPath);
  await phone.setAirplaneMode(false);
  await expect(skeletons.first()).toBeVisible();
  await captureScreen(page, `states/${name}-loading`);

  await releaseRequests();
  await expect(skeletons).toHaveCount(0);
  await captureScreen(page, `states/${name}-loaded`);

  if (hasOfflineBanner) {
    await phone.setAirplaneMode(true);
    await captureState(page, `${name}-offline`, 'You’re offline');
  }
}
