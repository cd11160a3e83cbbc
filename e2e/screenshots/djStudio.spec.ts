import type {Page} from '@playwright/test';

import {createDjAccount, openDjStudio, writeVideo} from '../support/djStudio';
import {expect, getDemoFilePath, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name}).last();
}

/** Waits for `visibleText`, then writes the screenshots. */
async function capture(page: Page, name: string, visibleText: string | RegExp) {
  await expect(
    page.getByText(visibleText).filter({visible: true}).first(),
  ).toBeVisible();
  await captureScreen(page, `djStudio/${name}`);
}

test('without a page', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await openDjStudio(page);
  await capture(page, 'setup', 'Post highlights');
  await page.getByLabel('Your DJ name').fill('Oku Lindkvist');
  await capture(page, 'setup-matches', 'Is this you?');
  await getButton(page, 'Create my page').click();
  await capture(page, 'setup-confirm', 'Check the spelling');
});

test('home and clips', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('dj');
  const [clip] = (await account.api.get('/me/clips')).items;
  const unpublished = {...clip, thumbUrl: null, videoUrl: null};
  const failureReason =
    'This video is damaged or incomplete. Export it again or choose another.';
  await phone.stubRequests('/me/clips', {
    items: [
      {...unpublished, id: '1', eventTitle: 'Tiefdruck', status: 'processing'},
      clip,
      {...clip, id: '2', eventTitle: 'Velvet Static', durationSec: 32},
      {...unpublished, id: '3', status: 'failed', failureReason},
      {...unpublished, id: '4', status: 'removed'},
    ],
    nextCursor: null,
  });
  await phone.launch({account});
  await openDjStudio(page);
  await capture(page, 'home', 'Live soon');
  await getButton(page, 'Flag a duplicate page').scrollIntoViewIfNeeded();
  await capture(page, 'home-bottom', 'Your page');
  await getButton(page, 'See all').click();
  await capture(page, 'clips', 'Removed');
  await getButton(page, /failed/).click();
  await capture(page, 'clip-failed', 'Try again');
  await getButton(page, 'Delete clip').click();
  await capture(page, 'clip-delete', 'Delete this clip?');
});

test('posting a clip', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getButton(page, 'Post a clip').click();
  await capture(page, 'post-empty', 'Choose a video');
  await phone.pickFile(getButton(page, 'Choose a video'), writeVideo(75));
  await capture(page, 'post-too-long', 'trim it first');
  await phone.pickFile(
    getButton(page, 'Choose a video'),
    getDemoFilePath('clips/blue-laser-fan.mp4'),
  );
  await getButton(page, /Choose a past gig/).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture(page, 'post-events', 'Your past gigs');
  await page.getByRole('radio').first().click();
  await page.getByLabel('Caption (optional)').fill('Lights up, nobody left.');
  await capture(page, 'post-ready', 'Replace');
  await phone.holdRequests('/media');
  await getButton(page, 'Post clip').click();
  await capture(page, 'post-uploading', 'Uploading');
  await getButton(page, 'Cancel upload').click();
  await phone.setAirplaneMode(true);
  await getButton(page, 'Post clip').click();
  await capture(page, 'post-failed', 'Not saved yet');
  await getButton(page, 'Close').click();
  await capture(page, 'home-offline', 'isn’t posted yet');
});

test('profile, tracks and mixes', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getButton(page, 'Edit profile').click();
  await capture(page, 'edit-profile', 'Techno');
  await getButton(page, 'Close').click();
  await getButton(page, /Track previews/).click();
  await getButton(page, /^Play /).click();
  await capture(page, 'tracks', /0:\d\d preview/);
  await getButton(page, 'Add a track').click();
  await phone.pickFile(
    getButton(page, 'Choose a track'),
    getDemoFilePath('tracks/harbour-fog.m4a'),
  );
  await capture(page, 'add-track', 'harbour-fog.m4a');
  await page.getByRole('button', {name: 'Close', exact: true}).click();
  await getButton(page, 'Back').click();
  await getButton(page, /Mixes/).click();
  await capture(page, 'mixes', /Plays in Setlight|Opens outside/);
  await getButton(page, 'Add a mix').click();
  await getButton(page, 'Save mix').click();
  await capture(page, 'mix-errors', 'Give the mix a title.');
});

test('lineups and duplicates', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getButton(page, 'All lineups').click();
  await capture(page, 'lineups', 'Your lineups');
  await getButton(page, /Hollow Frequencies/).click();
  await capture(page, 'slot-actions', 'View event');
  await phone.restart();
  await openDjStudio(page);
  await getButton(page, 'Join a lineup').click();
  await capture(page, 'join', /^Join$/);
  await page.getByLabel('Search events or venues').fill('warehouse 9');
  await capture(page, 'join-empty', 'No matching events');
  await getButton(page, 'Add a gig').click();
  await getButton(page, 'Publish gig').click();
  await capture(page, 'add-event', 'Give the gig a name.');
  await phone.restart();
  await openDjStudio(page);
  await getButton(page, 'Flag a duplicate page').click();
  await page.getByLabel('Search DJs').fill('Oku');
  await capture(page, 'flag-duplicate', 'Oku Lindquist');
});

test('empty, loading and error states', async ({page, phone, server}) => {
  const name = 'The Extraordinarily Long Sound System Collective';
  await phone.launch({account: await createDjAccount(server, name)});
  const releaseStudio = await phone.holdRequests('/me/dj');
  await openDjStudio(page);
  await capture(page, 'loading', 'DJ Studio');
  await releaseStudio();
  await capture(page, 'home-empty', 'Post your first clip');
  await getButton(page, /Track previews/).click();
  await capture(page, 'tracks-empty', 'No tracks yet');
  await phone.failRequests('/me/dj');
  await phone.restart();
  await openDjStudio(page);
  await capture(page, 'error', 'Try again');
});
