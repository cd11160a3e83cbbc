import {act, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';

import {renderScreen} from '../../../dev/testing';
import {Field} from '../forms/Field';
import {Banner} from './Banner';
import {showErrorToast, showToast} from './toast';

test('a toast can be shown from outside React', async () => {
  await renderScreen(() => null);

  await act(() => showToast('That event is no longer listed.'));

  expect(screen.getByText('That event is no longer listed.')).toBeOnTheScreen();
});

test('an error toast hides the message of an unexpected error', async () => {
  await renderScreen(() => null);

  await act(() => showErrorToast(new TypeError('Cannot read property.')));

  expect(
    screen.getByText('Something went wrong. Please try again.'),
  ).toBeOnTheScreen();
});

test.each([
  [
    'a field’s error',
    <Field label="Email" error="Enter your email." />,
    'Enter your email.',
  ],
  ['a warning', <Banner tone="warning" title="Link expired" />, 'Link expired'],
])('VoiceOver announces %s', async (_, element, expectedMessage) => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');

  await render(element);

  platform.restore();
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith(expectedMessage, {queue: true});
});
