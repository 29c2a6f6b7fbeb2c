import { resolveApiUrl } from './resolveApiUrl';

describe('a debug build', () => {
  test.each([
    ['http://localhost:8081/index.bundle?dev=true', 'http://localhost:3000'],
    ['http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:3000'],
    ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:3000'],
    ['http://[::1]:8081/index.bundle', 'http://[::1]:3000'],
    ['file:///Litremark.app/main.jsbundle', 'http://localhost:3000'],
  ])('loaded from %s defaults to %s', (bundleUrl, expectedUrl) => {
    expect(resolveApiUrl({ isRelease: false, bundleUrl })).toBe(expectedUrl);
  });

  test('prefers API_URL to the host of Metro', () => {
    const apiUrl = 'http://192.168.1.5:4000';
    const bundleUrl = 'http://localhost:8081/index.bundle';

    expect(resolveApiUrl({ apiUrl, isRelease: false, bundleUrl })).toBe(apiUrl);
  });

  test('refuses an API_URL without a scheme', () => {
    expect(() =>
      resolveApiUrl({ apiUrl: 'localhost:3000', isRelease: false }),
    ).toThrow('API_URL must be an http or https address');
  });
});

describe('a release build', () => {
  test.each([
    'https://api.example.com',
    'https://api.example.com/',
    'https://example.com:8443/litremark',
  ])('accepts %s', apiUrl => {
    expect(resolveApiUrl({ apiUrl, isRelease: true })).toBe(apiUrl);
  });

  test.each([
    undefined,
    '',
    'http://api.example.com',
    'api.example.com',
    'https://',
    'https://user:password@api.example.com',
    'https://api.example.com?key=1',
    'https://api.example.com ',
  ])('refuses %p', apiUrl => {
    expect(() => resolveApiUrl({ apiUrl, isRelease: true })).toThrow(
      'API_URL must be an https address in a release build',
    );
  });
});
