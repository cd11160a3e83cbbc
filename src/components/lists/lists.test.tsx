import {render, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {DateSeparator} from './DateSeparator';
import {SectionHeader} from './SectionHeader';
import {SwitchRow} from './SwitchRow';

test('an earlier night that is still running is not labelled Tonight', async () => {
  await renderScreen(() => (
    <DateSeparator nightDate="2027-01-14" timeZone="Europe/Berlin" />
  ));

  expect(screen.getByText(/Still on/)).toBeOnTheScreen();
});

test('an overline keeps the case of DJs', async () => {
  await render(<SectionHeader title="Similar DJs" />);

  expect(screen.getByText('DJs')).toHaveStyle({textTransform: 'none'});
});

test('a screen reader reads the subtitle of a switch', async () => {
  await render(
    <SwitchRow
      title="Reminders"
      subtitle="One hour before"
      value
      onValueChange={jest.fn()}
    />,
  );

  expect(screen.getByHintText('One hour before')).toBeChecked();
});
