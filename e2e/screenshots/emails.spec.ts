import type {Page} from '@playwright/test';

import type {ReceivedEmail} from '../../dev/preview/devApi';
import {createSavedEvent} from '../support/createSavedEvent';
import {expect, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

async function captureEmail(page: Page, name: string, {html}: ReceivedEmail) {
  // Chromium blocks a blank page's requests for images on a loopback address.
  await page.goto('/api/health');
  await page.setContent(html);
  await captureScreen(page, `emails/${name}`);
}

test('sign-in email', async ({page, server}) => {
  const {email} = await server.createAccount();
  await server.api.post('/auth/email', {email});

  await captureEmail(page, 'sign-in', await server.waitForEmail(email));
});

test('account deletion email', async ({page, request, server}) => {
  const {email} = await server.createAccount();
  await request.post('/api/delete-account', {form: {email}});

  await captureEmail(page, 'deletion', await server.waitForEmail(email));
});

test('cancellation email', async ({page, server}) => {
  const {eventId, fan, promoter} = await createSavedEvent(server, {
    title: 'Basement Hours: The All Night Anniversary',
    sets: [],
  });
  await promoter.api.patch(`/events/${eventId}`, {status: 'cancelled'});

  const email = await server.waitForEmail(fan.email, /cancelled/);
  await captureEmail(page, 'cancellation', email);
});

test('digest email', async ({page, server}) => {
  const {fan} = await createSavedEvent(server, {
    title: 'Basement Hours',
    sets: [{name: 'Runa Eck', isFollowed: true}],
  });
  await expect
    .poll(() => fan.api.get('/notifications'))
    .toMatchObject({items: [{kind: 'new_event'}]});
  await server.api.post(`/dev/digests/${fan.userId}`);

  const email = await server.waitForEmail(fan.email, /new gig/);
  await captureEmail(page, 'digest', email);
});
