import type {Page} from '@playwright/test';

import {createDjAccount, openDjStudio, writeVideo} from '../support/djStudio';
import {expect, getDemoFilePath, test} from '../support/fixtures';
import {createLongEvent, LONG_DJ_NAME} from '../support/longContent';
import {chooseVenueAndDate} from '../support/promoterSteps';
import {REDUCED_MOTION} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

function getLastButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name}).last();
}

/** Waits for `visibleText`, then writes the screenshots. */
async function capture(page: Page, name: string, visibleText: string | RegExp) {
  await expect(
    page.getByText(visibleText).filter({visible: true}).first(),
  ).toBeVisible();
  await captureScreen(page, `djStudio/${name}`);
}

test.use(REDUCED_MOTION);

test('without a page', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await openDjStudio(page);
  await capture(page, 'setup', 'Post highlights');
  await page.getByLabel('Your DJ name').fill('Oku Lindkvist');
  await capture(page, 'setup-matches', 'Is this you?');
  await getLastButton(page, 'Create my page').click();
  await capture(page, 'setup-confirm', 'Check the spelling');
  await phone.setAirplaneMode(true);
  await getLastButton(page, 'Create page').click();
  await capture(page, 'setup-failed', 'Can’t reach Setlight');
});

test('with open claims', async ({page, phone, server}) => {
  const claim = {
    dj: {id: 'dj-1', name: LONG_DJ_NAME, photoThumbUrl: null},
    createdAt: new Date(),
  };
  await phone.stubRequests('/claims', {
    items: ['pending', 'rejected'].map(state => ({...claim, id: state, state})),
    nextCursor: null,
  });
  await phone.launch({account: await server.createAccount()});
  await openDjStudio(page);
  await capture(page, 'setup-claims', 'Your claims');
  await page.getByLabel('Your DJ name').fill('Madra Vey');
  await capture(page, 'setup-name-taken', 'This name is taken');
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
  await getLastButton(page, 'Flag a duplicate page').scrollIntoViewIfNeeded();
  await capture(page, 'home-bottom', 'Your page');
  await getLastButton(page, 'See all').click();
  await capture(page, 'clips', 'Removed');
  await getLastButton(page, /failed/).click();
  await capture(page, 'clip-failed', 'Try again');
  await getLastButton(page, 'Delete clip').click();
  await capture(page, 'clip-delete', 'Delete this clip?');
});

test('posting a clip', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getLastButton(page, 'Post a clip').click();
  await capture(page, 'post-empty', 'Choose a video');
  await phone.pickFile(getLastButton(page, 'Choose a video'), writeVideo(75));
  await capture(page, 'post-too-long', 'trim it first');
  await phone.pickFile(
    getLastButton(page, 'Choose a video'),
    getDemoFilePath('clips/blue-laser-fan.mp4'),
  );
  await getLastButton(page, /Choose a past gig/).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture(page, 'post-events', 'Your past gigs');
  await page.getByRole('radio').first().click();
  await page.getByLabel('Caption (optional)').fill('Lights up, nobody left.');
  await capture(page, 'post-ready', 'Replace');
  await phone.holdRequests('/media');
  await getLastButton(page, 'Post clip').click();
  await capture(page, 'post-uploading', 'Uploading');
  await getLastButton(page, 'Cancel upload').click();
  await phone.setAirplaneMode(true);
  await getLastButton(page, 'Post clip').click();
  await capture(page, 'post-failed', 'Not saved yet');
  await getLastButton(page, 'Close').click();
  await capture(page, 'home-offline', 'isn’t posted yet');
  await getLastButton(page, 'Resume').click();
  await getLastButton(page, 'Discard').click();
  await capture(page, 'post-discard', 'Discard this clip?');
});

test('an upload that outlives its form', async ({page, phone, server}) => {
  await phone.launch({account: await createDjAccount(server)});
  await openDjStudio(page);
  await getLastButton(page, 'Post a clip').click();
  await getLastButton(page, /Choose a past gig/).click();
  await capture(page, 'post-events-empty', 'No past gigs yet');
  await phone.restart();
  await openDjStudio(page);
  await getLastButton(page, 'Post a clip').click();
  await phone.pickFile(getLastButton(page, 'Choose a video'), writeVideo(1));
  let rejectUpload = () => {};
  await page.route('**/api/media?*', route => {
    const message = 'This video is damaged or incomplete.';
    rejectUpload = () =>
      route.fulfill({status: 422, json: {code: 'invalid_input', message}});
  });
  await getLastButton(page, 'Post clip').click();
  await getLastButton(page, 'Close').click();
  await capture(page, 'home-uploading', 'Uploading');
  rejectUpload();
  await capture(page, 'home-upload-rejected', 'Your clip wasn’t posted');
});

test('profile', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getLastButton(page, 'Edit profile').click();
  await capture(page, 'edit-profile', 'Techno');
  await page.getByLabel('Other names').fill(LONG_DJ_NAME.repeat(3));
  await getLastButton(page, 'Save').click();
  await capture(page, 'edit-profile-invalid', 'up to 80 characters');
  await page.getByLabel('Other names').fill(LONG_DJ_NAME);
  await phone.setAirplaneMode(true);
  await getLastButton(page, 'Save').click();
  await capture(page, 'edit-profile-failed', 'Not saved yet');
  await phone.pickFile(
    getLastButton(page, 'Replace photo'),
    getDemoFilePath('portraits/liv-tornby.jpg'),
  );
  await capture(page, 'edit-profile-photo-failed', 'Not uploaded yet');
});

test('tracks', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getLastButton(page, /Track previews/).click();
  await getLastButton(page, 'Add a track').click();
  await capture(page, 'add-track-empty', 'Choose a track');
  await phone.pickFile(
    getLastButton(page, 'Choose a track'),
    getDemoFilePath('tracks/harbour-fog.m4a'),
  );
  await capture(page, 'add-track', 'harbour-fog.m4a');
  await phone.failRequests('/media', 503);
  await page.getByLabel('Title').fill('');
  await getLastButton(page, 'Add track').click();
  await capture(page, 'add-track-invalid', 'Give the track a title.');
  await page.getByLabel('Title').fill('Harbour Fog');
  await getLastButton(page, 'Add track').click();
  await capture(page, 'add-track-failed', 'Not saved yet');
  await getLastButton(page, 'Close').click();
  await getLastButton(page, /^Play /).click();
  await capture(page, 'tracks', 'isn’t added yet');
});

test('mixes', async ({page, phone, server}) => {
  const account = await createDjAccount(server);
  await account.api.post(`/djs/${account.djId}/mixes`, {
    title: 'The Tenth Anniversary Weekender Closing Set, Part One of Three',
    url: 'https://mixes.example/closing-set',
  });
  await phone.launch({account});
  await openDjStudio(page);
  await getLastButton(page, /Mixes/).click();
  await capture(page, 'mixes-long', 'Opens outside');
  await getLastButton(page, 'Add a mix').click();
  await getLastButton(page, 'Save mix').click();
  await capture(page, 'mix-invalid', 'Give the mix a title.');
  await page.getByLabel('Title').fill('Sunrise set');
  await page.getByLabel('Link', {exact: true}).fill('https://mixes.example/a');
  await phone.setAirplaneMode(true);
  await getLastButton(page, 'Save mix').click();
  await capture(page, 'mix-failed', 'Not saved yet');
  await getLastButton(page, 'Close').click();
  await page.getByRole('dialog').getByLabel('Discard').click();
  await getLastButton(page, /^Delete The Tenth/).click();
  await page.getByRole('dialog').getByLabel('Delete').click();
  await capture(page, 'mix-delete-failed', 'Delete this mix?');
});

test('lineups', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('dj');
  const {dj} = await account.api.get('/me/dj');
  const [slot] = (await account.api.get(`/djs/${dj.id}/lineup-slots`)).items;
  const longSlot = {...slot, event: createLongEvent(slot.event)};
  await phone.stubRequests(/\/lineup-slots$/, {
    items: [
      slot,
      {...longSlot, id: '1', state: 'requested'},
      {...slot, id: '2', state: 'rejected'},
      {...slot, id: '3', state: 'declined'},
      {...slot, id: '4', event: {...slot.event, status: 'cancelled'}},
    ],
    nextCursor: null,
  });
  await phone.launch({account});
  await openDjStudio(page);
  await getLastButton(page, 'All lineups').click();
  await capture(page, 'lineups', 'Your lineups');
  await getLastButton(page, /Tenth Anniversary/).click();
  await capture(page, 'slot-actions', 'View event');
  await getLastButton(page, 'Withdraw request').click();
  await capture(page, 'slot-withdraw', 'Withdraw your request?');
});

test('joining a lineup', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getLastButton(page, 'Join a lineup').click();
  await page.getByLabel('Search events or venues').fill('warehouse 9');
  await capture(page, 'join-empty', 'No matching events');
  await getLastButton(page, 'Clear search').click();
  await getLastButton(page, 'Berlin').click();
  await capture(page, 'join-city', 'London');
  await page.getByRole('dialog').getByText('London').first().click();
  await getLastButton(page, /^Join (?!a lineup)/).click();
  await phone.setAirplaneMode(true);
  await getLastButton(page, 'Send request').click();
  await capture(page, 'join-failed', 'Can’t reach Setlight');
});

test('adding an event', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getLastButton(page, 'Add a gig').click();
  await getLastButton(page, 'Publish gig').click();
  await capture(page, 'add-event-invalid', 'Give the gig a name.');
  await page.getByLabel('Event name').fill('Basement Hours');
  await chooseVenueAndDate(page);
  await capture(page, 'add-event', 'Berlin time');
  await phone.setAirplaneMode(true);
  await getLastButton(page, 'Publish gig').click();
  await capture(page, 'add-event-failed', 'Not saved yet');
});

test('flagging a duplicate', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await openDjStudio(page);
  await getLastButton(page, 'Flag a duplicate page').click();
  await page.getByLabel('Search DJs').fill('Oku');
  await capture(page, 'flag-duplicate', 'Oku Lindquist');
  await getLastButton(page, 'Flag Oku Lindquist').click();
  await phone.setAirplaneMode(true);
  await getLastButton(page, 'Flag as duplicate').click();
  await capture(page, 'flag-duplicate-failed', 'Can’t reach Setlight');
});

test('a new page with a long name', async ({page, phone, server}) => {
  const name = 'The Extraordinarily Long Sound System Collective';
  await phone.launch({account: await createDjAccount(server, name)});
  await openDjStudio(page);
  await capture(page, 'home-empty', 'Post your first clip');
});
