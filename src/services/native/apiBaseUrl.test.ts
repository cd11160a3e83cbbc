import {resolveApiBaseUrl} from './apiBaseUrl';

describe('resolveApiBaseUrl', () => {
  test.each([
    ['simulator', 'localhost'],
    ['emulator', '10.0.2.2'],
    ['phone on the same network', '192.168.1.20'],
    ['phone on an IPv6 network', '[fd00::2]'],
  ])("uses Metro's host on a %s", (_device, host) => {
    const bundleUrl = `http://${host}:8081/index.bundle?dev=true`;

    expect(resolveApiBaseUrl('', bundleUrl)).toBe(`http://${host}:8000`);
  });

  test('prefers the configured URL, without its trailing slash', () => {
    expect(
      resolveApiBaseUrl('https://api.example/', 'http://localhost:8081/'),
    ).toBe('https://api.example');
  });

  test('names the setting when an embedded bundle has no URL', () => {
    expect(() => resolveApiBaseUrl('', 'assets://index.bundle')).toThrow(
      'SETLIGHT_API_URL',
    );
  });
});
