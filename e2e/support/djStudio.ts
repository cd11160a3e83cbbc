import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {expect, test, type Page} from '@playwright/test';

import type {Account, TestServer} from './TestServer';

/** Creates an account that owns a new page, whose name no other test uses. */
export async function createDjAccount(
  server: TestServer,
  name = `Resident ${randomUUID().slice(0, 6)}`,
): Promise<Account & {djId: string}> {
  const account = await server.createAccount({roles: ['dj']});
  const {dj} = await account.api.post('/me/dj', {name});
  return {...account, djId: dj.id};
}

/** Opens DJ Studio from any tab. */
export async function openDjStudio(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Profile', exact: true}).click();
  await page.getByRole('button', {name: 'DJ Studio'}).click();
  await expect(page.getByRole('button', {name: 'Back'}).last()).toBeVisible();
}

/** Writes a tiny 4:4:4 video, which the worker must transcode, and returns its path. */
export function writeVideo(durationSeconds: number): string {
  const outputPath = test.info().outputPath(`set-${durationSeconds}s.mp4`);
  const options =
    '-v error -y -f lavfi -i testsrc=size=90x160:rate=10 ' +
    `-t ${durationSeconds} -c:v libx264 -preset ultrafast -pix_fmt yuv444p`;
  execFileSync('ffmpeg', [...options.split(' '), outputPath]);
  return outputPath;
}
