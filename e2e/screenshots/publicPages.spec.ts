import {createSavedEvent} from '../support/createSavedEvent';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/navigation';
import {captureScreen} from '../support/screenshots';

test('public pages', async ({page, server}) => {
  const paths = {
    event: `/e/${await server.getDemoId('events', 'Hollow Frequencies')}`,
    dj: `/d/${await server.getDemoId('djs', 'Madra Vey')}`,
    brand: `/b/${await server.getDemoId('brands', 'Madhouse Nights')}`,
    privacy: '/privacy',
    'delete-account': '/delete-account',
    'link-expired': '/sign-in?token=used',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(process.env.E2E_API_URL + path);
    await captureScreen(page, `public-pages/${name}`);
  }
});

test('unsubscribe page', async ({page, server}) => {
  const {eventId, fan, promoter} = await createSavedEvent(server, {
    title: 'Basement Hours: The All Night Anniversary',
    sets: [{name: 'Runa Eck', startHour: 0}],
  });
  await promoter.api.patch(`/events/${eventId}`, {status: 'cancelled'});
  const {text} = await server.waitForEmail(fan.email, /cancelled/);

  await page.goto(`${process.env.E2E_API_URL}/e/${eventId}`);
  await captureScreen(page, 'public-pages/event-cancelled');
  await page.goto(text.split('Unsubscribe: ')[1].trim());
  await captureScreen(page, 'public-pages/unsubscribe');
  await getButton(page, 'Unsubscribe').click();
  await expect(page.getByText('You’re unsubscribed')).toBeVisible();
  await captureScreen(page, 'public-pages/unsubscribed');
});
