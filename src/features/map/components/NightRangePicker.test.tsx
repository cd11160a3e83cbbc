import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../../../dev/testing';
import {pressButton} from '../../../../dev/testing/interactions';
import type {NightRange} from '../dateFilter';
import {NightRangePicker} from './NightRangePicker';

function renderPicker(initialRange?: NightRange) {
  return renderScreen(() => (
    <NightRangePicker
      tonight="2027-01-15"
      initialRange={initialRange}
      onConfirm={jest.fn()}
    />
  ));
}

test('every night of the range is selected for screen readers', async () => {
  await renderPicker({firstNight: '2027-03-09', lastNight: '2027-03-11'});

  const days = await screen.findAllByRole('button', {selected: true});

  expect(days.map(day => day.props.accessibilityLabel)).toEqual([
    'Tuesday 9 March 2027',
    'Wednesday 10 March 2027',
    'Thursday 11 March 2027',
  ]);
});

test('a past night is disabled', async () => {
  await renderPicker();

  expect(await screen.findByLabelText(/ 14 January/)).toBeDisabled();
});

test('the last night can be pressed before the first', async () => {
  await renderPicker();

  await pressButton(/ 22 January/);
  await pressButton(/ 20 January/);

  expect(screen.getByLabelText('Show 20–22 Jan')).toBeOnTheScreen();
});

test('a press after a complete range starts a new one', async () => {
  await renderPicker();
  await pressButton(/ 20 January/);
  await pressButton(/ 22 January/);

  await pressButton(/ 25 January/);

  expect(screen.getByLabelText('Show 25 Jan')).toBeOnTheScreen();
});

test('a range can have 90 nights', async () => {
  await renderPicker();
  await pressButton(/ 20 January/);
  for (let monthCount = 0; monthCount < 3; monthCount++) {
    await pressButton('Next month');
  }

  await pressButton(/ 19 April/);

  expect(screen.getByLabelText('Show 20 Jan – 19 Apr')).toBeOnTheScreen();
});
