import type {Page} from '@playwright/test';

import {createDjAccount, openDjStudio} from './djStudio';
import type {Phone} from './Phone';
import type {TestServer} from './TestServer';

/** Creates a DJ called `name`, and opens their studio. */
export async function openNewDjStudio(
  {page, phone, server}: {page: Page; phone: Phone; server: TestServer},
  name: string,
) {
  const account = await createDjAccount(server, name);
  await phone.launch({account});
  await openDjStudio(page);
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
