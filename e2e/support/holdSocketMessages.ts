import type {Page} from '@playwright/test';

/**
 * Withholds the server's `update` messages until the returned function is
 * called. Call it before the app launches.
 */
export async function holdSocketMessages(page: Page): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>(resolve => {
    release = resolve;
  });
  await page.routeWebSocket(/\/socket$/, appSocket => {
    appSocket.connectToServer().onMessage(async message => {
      if (JSON.parse(String(message)).type === 'update') {
        await released;
      }
      appSocket.send(message);
    });
  });
  return release;
}
