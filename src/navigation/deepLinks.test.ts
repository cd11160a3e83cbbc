import {parseDeepLink} from './deepLinks';

test.each([
  ['setlight://events/e1', 'EventDetail', {eventId: 'e1'}],
  ['setlight://djs/d1', 'DjProfile', {djId: 'd1'}],
  ['setlight://brands/b1', 'BrandProfile', {brandId: 'b1'}],
  ['https://setlight.example/e/e1#lineup', 'EventDetail', {eventId: 'e1'}],
  ['https://setlight.example/d/d1/', 'DjProfile', {djId: 'd1'}],
  ['setlight://sign-in?token=a-b_c', 'Welcome', {token: 'a-b_c'}],
  ['https://setlight.example/sign-in?token=abc', 'Welcome', {token: 'abc'}],
])('%s opens %s', (url, name, params) => {
  expect(parseDeepLink(url)).toEqual({name, params});
});

test.each([
  'setlight://',
  'setlight://events',
  'setlight://events/%E0%A4%A',
  'setlight://events/..%2Fme',
  'setlight://events/e1/lineup',
  'https://setlight.example/terms',
])('%s opens no screen', url => {
  expect(parseDeepLink(url)).toBeNull();
});
