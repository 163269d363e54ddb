import { getBuildNumber, parseBuildConfig } from 'app/buildConfig';

const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  API_URL: 'https://api.example.org',
  FEEDBACK_CONTACT: 'team@example.org',
};

test('a development build needs no configuration', () => {
  expect(parseBuildConfig({}, '1.0.0')).toEqual({
    apiUrl: 'http://localhost:3000',
    qrUrl: 'songbough://',
    version: '1.0.0',
  });
});

test('a release build carries the configured addresses', () => {
  expect(parseBuildConfig({ ...RELEASE_ENVIRONMENT, QR_URL: 'https://example.org/app' }, '1.0.0')).toEqual({
    apiUrl: 'https://api.example.org',
    qrUrl: 'https://example.org/app',
    feedbackContact: 'team@example.org',
    version: '1.0.0',
  });
});

test.each([
  [{ API_URL: undefined }, 'API_URL must be an HTTPS URL; it is not set'],
  [{ API_URL: 'http://api.example.org' }, 'API_URL must be an HTTPS URL; it is "http://api.example.org"'],
  [
    { FEEDBACK_CONTACT: undefined },
    'FEEDBACK_CONTACT must be an e-mail address or an HTTPS URL; it is not set',
  ],
  [{ FEEDBACK_CONTACT: 'TODO' }, 'FEEDBACK_CONTACT must be an e-mail address or an HTTPS URL; it is "TODO"'],
  [{ QR_URL: 'example.org' }, 'QR_URL must be an HTTPS URL'],
  [{ APP_VARIANT: 'production' }, 'APP_VARIANT must be "development" or "release"'],
])('rejects the release configuration %p', (overrides, expectedMessage) => {
  expect(() => parseBuildConfig({ ...RELEASE_ENVIRONMENT, ...overrides }, '1.0.0')).toThrow(expectedMessage);
});

test.each([
  ['1.0.0', '1.0.1'],
  ['1.0.999', '1.1.0'],
  ['1.999.999', '2.0.0'],
])('the build number increases from version %s to %s', (earlierVersion, laterVersion) => {
  expect(getBuildNumber(laterVersion)).toBeGreaterThan(getBuildNumber(earlierVersion));
});

test.each(['1.0', '1.0.1000', '1.0.0-beta.1'])('version %s has no build number', (version) => {
  expect(() => getBuildNumber(version)).toThrow(`it is "${version}"`);
});
