import type {Page} from '@playwright/test';
import {getDemoFilePath} from './fixtures';
import {clickButton, openFromProfile} from './navigation';
import type {Phone} from './Phone';

/** Eight DJs, of whom Pia Halden has no page in the demo data. */
export const PASTED_LINEUP = [
  '23:00 Maddox Rhee',
  '00:00 Juno Akande b2b Tamsin Roe',
  '01:30 MADRA VEY (live)',
  '02:30 Soren Halvik',
  '03:30 Ines Okoro',
  '04:15 Dov Ferrant',
  '05:00 Pia Halden',
].join('\n');

export function openPromoterStudio(page: Page): Promise<void> {
  return openFromProfile(page, 'Promoter Studio');
}

/** Opens a new event from a tab, and gives it a title and a demo flyer. */
export async function startEventWithFlyer(
  page: Page,
  phone: Phone,
  flyerName: string,
): Promise<void> {
  await openPromoterStudio(page);
  await clickButton(page, 'New event');
  await page.getByLabel('Title').fill('Basement Hours');
  await phone.pickFile(
    page.getByRole('button', {name: 'Choose flyer'}),
    getDemoFilePath(`flyers/${flyerName}.jpg`),
  );
  await page.getByLabel('Replace flyer').waitFor();
}

/** Chooses the last suggested date, which is in the future on every weekday. */
export async function chooseVenueAndDate(page: Page): Promise<void> {
  await page.getByLabel('Search venues').fill('Tiefbau');
  await clickButton(page, /Tiefbau.*Berlin/);
  await page
    .getByRole('radio', {name: /^(Fri|Sat) /})
    .last()
    .click();
}

export async function pasteLineup(page: Page, text: string): Promise<void> {
  await clickButton(page, 'Paste a lineup');
  await page.getByLabel('Lineup', {exact: true}).fill(text);
  await clickButton(page, 'Find these DJs');
}
