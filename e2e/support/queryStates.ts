import {expect, type Page} from '@playwright/test';

import {clickButton, openTab} from './navigation';
import type {ApiPath, Phone} from './Phone';
import {captureScreen} from './screenshots';
import type {DemoAccountName, TestServer} from './TestServer';

interface QueryScreen {
  /** The prefix of the files in `screenshots/states/`. */
  name: string;
  /** The request that the screen cannot render without. */
  apiPath: ApiPath;
  /** False for a form or a search, which reports being offline on its next request. */
  hasOfflineBanner?: boolean;
}

/** A screen and the steps that lead to it from the app's launch. */
export interface RoutedScreen extends QueryScreen {
  /** The demo item whose deep link launches the app. */
  link?: ['djs' | 'brands' | 'events', string];
  tabName?: string;
  /** The buttons that lead to the screen, in order. */
  buttonNames?: (string | RegExp)[];
  /** The text that the screen shows for `EMPTY_PAGE`. */
  emptyText?: string;
}

export const EMPTY_PAGE = {items: [], nextCursor: null, totalCount: 0};

/** For `test.use`. Without the skeleton's animation, the layout is stable after a few frames. */
export const REDUCED_MOTION = {
  contextOptions: {reducedMotion: 'reduce'},
} as const;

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
  await clickButton(page, 'Try again');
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

/** Captures the states of `captureQueryStates` as a demo account, and `empty` if the screen has `emptyText`. */
export async function captureRoutedScreen(
  {page, phone, server}: {page: Page; phone: Phone; server: TestServer},
  accountName: DemoAccountName,
  screen: RoutedScreen,
) {
  const {name, apiPath, link, tabName, buttonNames = [], emptyText} = screen;

  async function openScreen() {
    await phone.launch({
      account: await server.getDemoAccount(accountName),
      link: link && `setlight://${link[0]}/${await server.getDemoId(...link)}`,
    });
    if (tabName) {
      await openTab(page, tabName);
    }
    for (const buttonName of buttonNames) {
      await clickButton(page, buttonName);
    }
  }

  await captureQueryStates({page, phone}, screen, openScreen);
  if (emptyText) {
    await phone.stubRequests(apiPath, EMPTY_PAGE);
    await openScreen();
    await captureState(page, `${name}-empty`, emptyText);
  }
}
