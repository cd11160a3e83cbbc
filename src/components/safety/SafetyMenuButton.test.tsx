import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {failToConnect, renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {SafetyMenuButton} from './SafetyMenuButton';

function renderMenu({hasOwner = true, services = {}} = {}) {
  return renderScreen(
    () => (
      <SafetyMenuButton
        targetType="dj"
        targetId="dj-1"
        name="Nova"
        hasOwner={hasOwner}
      />
    ),
    {
      services,
      routes: {'POST /blocks': null, 'POST /reports': failToConnect},
    },
  );
}

async function openReportSheet() {
  await pressButton('More options');
  await fireEvent.press(await screen.findByText('Report page'));
}

test('a failed report is kept across a restart', async () => {
  const {services} = await renderMenu();
  await openReportSheet();
  await fireEvent.press(await screen.findByRole('radio', {name: 'Duplicate'}));
  await pressButton('Send report');
  await screen.findByRole('button', {name: 'Retry'});
  await screen.unmount();
  await renderMenu({services});

  await openReportSheet();

  expect(await screen.findByRole('radio', {name: 'Duplicate'})).toBeChecked();
});

test('the menu blocks the owner after a confirmation', async () => {
  const {api} = await renderMenu();

  await pressButton('More options');
  await fireEvent.press(await screen.findByText('Block Nova'));
  await pressButton('Block');

  await waitFor(() =>
    expect(api.listRequests('POST /blocks')).toMatchObject([
      {body: {targetType: 'dj', targetId: 'dj-1'}},
    ]),
  );
});

test('content without an owner can only be reported', async () => {
  await renderMenu({hasOwner: false});

  await pressButton('More options');

  expect(await screen.findByText('Report page')).toBeOnTheScreen();
  expect(screen.queryByText('Block Nova')).toBeNull();
});
