import {getScreenAnimation} from './screenAnimations';

test('a modal screen slides in from the bottom', () => {
  expect(getScreenAnimation('CityPicker', false)).toBe('slide_from_bottom');
});

test.each(['CityPicker', 'EventDetail'])(
  'with Reduce Motion, %s fades in',
  routeName => {
    expect(getScreenAnimation(routeName, true)).toBe('fade');
  },
);
