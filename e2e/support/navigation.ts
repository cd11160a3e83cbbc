import type {Page} from '@playwright/test';

/** Ignores the hidden screens of the navigation stack. */
export function getButton(page: Page, name: string | RegExp) {
  return page
    .getByRole('button', {name, exact: true})
    .filter({visible: true})
    .first();
}

export async function clickButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

/** Opens Profile from a tab, then the row whose name contains `rowName`. */
export async function openFromProfile(page: Page, rowName: string) {
  await clickButton(page, 'Profile');
  await clickButton(page, new RegExp(rowName));
}
