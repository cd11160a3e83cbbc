import type {Page} from '@playwright/test';

import type {Phone} from './Phone';
import type {TestServer} from './TestServer';

/** Creates a DJ called `name`, and opens their studio. */
export async function openNewDjStudio(
  {page, phone, server}: {page: Page; phone: Phone; server: TestServer},
  name: string,
) {
  const account = await server.createAccount({roles: ['dj']});
  await account.api.post('/me/dj', {name});
  await phone.launch({account});
  await page.getByRole('button', {name: /^Profile/}).click();
  await page.getByRole('button', {name: /DJ Studio/}).click();
  return account;
}

export async function openSourceForm(page: Page) {
  await page
    .getByRole('heading', {name: 'Linked sources'})
    .locator('..')
    .getByRole('button', {name: 'Add'})
    .click();
}

export async function submitLink(page: Page, link: string) {
  await page.getByLabel('Page or calendar link').fill(link);
  await page.getByRole('button', {name: 'Find my gigs'}).click();
}
