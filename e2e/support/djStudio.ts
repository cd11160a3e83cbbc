import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {expect, test, type Page} from '@playwright/test';
import {openFromProfile} from './navigation';

import type {Account, TestServer} from './TestServer';

interface DjAccount extends Account {
  djId: string;
}

/** Creates an account that owns a new page, whose name no other test uses. */
export async function createDjAccount(
  server: TestServer,
  name = `Resident ${randomUUID().slice(0, 6)}`,
): Promise<DjAccount> {
  const account = await server.createAccount({roles: ['dj']});
  const {dj} = await account.api.post('/me/dj', {name});
  return {...account, djId: dj.id};
}

/** Posts a short clip, and returns its id once it is live. */
export async function postClip({api, djId}: DjAccount): Promise<string> {
  const media = await api.uploadMedia('clip', writeVideo(3));
  const clip = await api.post('/clips', {djId, mediaId: media.id});
  await expect
    .poll(() => api.get('/me/clips'))
    .toMatchObject({items: [{status: 'live'}]});
  return clip.id;
}

/** Opens DJ Studio from any tab. */
export async function openDjStudio(page: Page): Promise<void> {
  await openFromProfile(page, 'DJ Studio');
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
