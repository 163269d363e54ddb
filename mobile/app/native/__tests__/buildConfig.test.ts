import Constants from 'expo-constants';
import { parseBuildConfig } from 'app/buildConfig';
import { readBuildConfig } from 'app/native/buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

test('returns the configuration in the app manifest', () => {
  const buildConfig = parseBuildConfig({ API_URL: 'https://api.example.org' }, '1.2.3');
  jest.replaceProperty(Constants, 'expoConfig', { extra: { buildConfig } });
  expect(readBuildConfig()).toEqual(buildConfig);
});

test.each([null, {}, { extra: {} }])('throws when the app manifest is %j', (expoConfig) => {
  jest.replaceProperty(Constants, 'expoConfig', expoConfig);
  expect(readBuildConfig).toThrow('expoConfig.extra.buildConfig is missing');
});
