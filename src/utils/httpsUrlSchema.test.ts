import {httpsUrlSchema} from './httpsUrlSchema';

test.each([
  ['https://example.com/night', 'https://example.com/night'],
  [' tickets.example.com/night ', 'https://tickets.example.com/night'],
  ['example.com/@nova', 'https://example.com/@nova'],
])('%j parses as %s', (text, expectedUrl) => {
  expect(httpsUrlSchema.parse(text)).toBe(expectedUrl);
});

test.each(['', 'on the door', 'http://example.com', 'tickets@example.com'])(
  '%j is refused',
  text => {
    expect(httpsUrlSchema.safeParse(text).success).toBe(false);
  },
);
