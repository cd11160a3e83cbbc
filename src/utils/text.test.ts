import {formatCount, getInitials} from './text';

test.each([
  [1, '1\u00A0follower'],
  [999, '999\u00A0followers'],
  [1000, '1k\u00A0followers'],
  [24_812, '24.8k\u00A0followers'],
  [999_999, '1M\u00A0followers'],
])('formatCount gives %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'follower')).toBe(expected);
});

test.each([
  ['Pia Halden', 'PH'],
  ['  łukasz  ', 'Ł'],
  ['🦊 Fox Trot', '🦊F'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
