import type {Locator, Page, Route} from '@playwright/test';

import type {DeviceState} from '../../dev/fakes/FakeDevice';
import {DEVICE_STATE_KEY, SESSION_KEY} from '../../dev/preview/storageKeys';
import type {Account} from './TestServer';

interface LaunchOptions {
  /** Signs this account in. Without it the app starts signed out. */
  account?: Account;
  device?: Partial<DeviceState>;
  /** The deep link that launches the app. */
  link?: string;
}

/** A path such as `/events`, matched exactly and without the query, or a pattern for it. */
export type ApiPath = string | RegExp;
/** Removes an interception. */
type Restore = () => Promise<void>;

/** Controls the preview's fake device and its network. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Starts the app with empty storage. */
  async launch({account, device = {}, link}: LaunchOptions = {}) {
    const storageItems = {
      [DEVICE_STATE_KEY]: device,
      ...(account && {
        [SESSION_KEY]: {token: account.token, userId: account.userId},
      }),
    };
    // Any document of the preview's origin has access to its storage.
    await this.page.goto('/api/health');
    await this.page.evaluate(items => {
      localStorage.clear();
      Object.entries(items).forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      );
    }, storageItems);
    await this.restart(link);
  }

  /** Starts the app again, keeping its storage and the device's state. */
  async restart(link?: string) {
    await this.page.goto(link ? `/?${new URLSearchParams({link})}` : '/');
    await this.page.waitForFunction(() => window.fakeDevice !== undefined);
  }

  /** Returns the settings, and the opened URLs, shared links and notifications so far. */
  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.fakeDevice!.state);
  }

  async update(changes: Partial<DeviceState>) {
    await this.page.evaluate(
      state => window.fakeDevice!.update(state),
      changes,
    );
  }

  async setAirplaneMode(isAirplaneMode: boolean) {
    await this.update({isAirplaneMode});
  }

  async openDeepLink(url: string) {
    await this.page.evaluate(
      link => window.fakeDevice!.openDeepLink(link),
      url,
    );
  }

  async pressNotification(notificationId: string) {
    await this.page.evaluate(
      id => window.fakeDevice!.pressNotification(id),
      notificationId,
    );
  }

  /** Clicks `button` and answers the picker that it opens with `filePath`. */
  async pickFile(button: Locator, filePath: string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await chooser.setFiles(filePath);
  }

  /** Keeps requests pending until the returned function sends them on. */
  async holdRequests(apiPath: ApiPath): Promise<Restore> {
    const heldRoutes: Route[] = [];
    const restore = await this.intercept(apiPath, route =>
      heldRoutes.push(route),
    );
    return async () => {
      // `continue` rejects for a request that the app has cancelled since.
      await Promise.allSettled(heldRoutes.map(route => route.continue()));
      await restore();
    };
  }

  /** Answers requests with an error in the API's format. */
  failRequests(apiPath: ApiPath, status = 500): Promise<Restore> {
    const json = {
      code: 'internal_error',
      message: 'Something went wrong. Please try again.',
    };
    return this.intercept(apiPath, route => route.fulfill({status, json}));
  }

  /** Answers requests with `json`, for a state that is costly to arrange. */
  stubRequests(apiPath: ApiPath, json: object): Promise<Restore> {
    return this.intercept(apiPath, route => route.fulfill({json}));
  }

  private async intercept(
    apiPath: ApiPath,
    handler: (route: Route) => unknown,
  ): Promise<Restore> {
    const matchesUrl = ({pathname}: URL) =>
      typeof apiPath === 'string'
        ? pathname === `/api${apiPath}`
        : pathname.startsWith('/api/') && apiPath.test(pathname.slice(4));
    await this.page.route(matchesUrl, handler);
    return () => this.page.unroute(matchesUrl, handler);
  }
}
