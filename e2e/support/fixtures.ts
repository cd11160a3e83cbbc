import path from 'node:path';
import {test as baseTest, expect} from '@playwright/test';

import {collectConsoleProblems} from './consoleProblems';
import {Phone} from './Phone';
import {TestServer} from './TestServer';

interface Fixtures {
  phone: Phone;
  server: TestServer;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from this destructuring pattern.
  baseURL: ({}, use) => use(process.env.E2E_PREVIEW_URL),

  page: async ({page}, use, testInfo) => {
    const problems = collectConsoleProblems(page, testInfo.project.name);
    // The fake device records opened URLs; no test visits them.
    await page.addInitScript(() => {
      window.open = () => null;
    });
    await use(page);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  phone: ({page}, use) => use(new Phone(page)),
  server: ({request}, use) => use(new TestServer(request)),
});

/** Returns the absolute path of a demo file, such as `flyers/low-tide.jpg`. */
export function getDemoFilePath(relativePath: string): string {
  return path.resolve('server/dev/demo/data', relativePath);
}

export {expect};
export {findSignInDeepLink} from '../../dev/preview/signInLink';
export {generateEmail} from './TestServer';
