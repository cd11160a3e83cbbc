import {screen} from '@testing-library/react-native';

import {buildEventCard, renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {Button} from '../controls/Button';
import {useAddToCalendar} from './useAddToCalendar';
import {useShare} from './useShare';

const EVENT = buildEventCard();
const PROFILE = {id: 'profile-1', name: 'Madra Vey'};

function SharingButtons() {
  const {shareEvent, shareDj, shareBrand} = useShare();
  const addToCalendar = useAddToCalendar();
  return (
    <>
      <Button label="Event" onPress={() => shareEvent(EVENT)} />
      <Button label="DJ" onPress={() => shareDj(PROFILE)} />
      <Button label="Brand" onPress={() => shareBrand(PROFILE)} />
      <Button label="Calendar" onPress={() => addToCalendar(EVENT.id)} />
    </>
  );
}

test.each([
  ['Event', '/e/event-1', 'Hollow Frequencies, Fri 15 Jan at Kesselwerk'],
  ['DJ', '/d/profile-1', 'Madra Vey on Setlight'],
  ['Brand', '/b/profile-1', 'Madra Vey on Setlight'],
])('%s is shared as its public page', async (label, path, message) => {
  const {device} = await renderScreen(SharingButtons);

  await pressButton(label);

  expect(device.state.sharedLinks).toMatchObject([
    {url: `https://api.example.com${path}`, message},
  ]);
});

test('a share sheet that fails to open shows an error', async () => {
  const shareLink = () => Promise.reject(new Error('No activity found.'));
  await renderScreen(SharingButtons, {services: {sharing: {shareLink}}});

  await pressButton('Event');

  expect(await screen.findByText('That couldn’t be shared.')).toBeOnTheScreen();
});

test('adding to the calendar opens the iCalendar file of the event', async () => {
  const {device} = await renderScreen(SharingButtons);

  await pressButton('Calendar');

  expect(device.state.openedUrls).toEqual([
    'https://api.example.com/calendar/events/event-1.ics',
  ]);
});
