import { getDefaultLanguage } from 'app/domain/language';

test.each([
  ['ja', 'ja'],
  ['zh', 'zh'],
  ['en', 'zh'],
  [null, 'zh'],
])('device language %s gives interface language %s', (deviceLanguageCode, expected) => {
  expect(getDefaultLanguage(deviceLanguageCode)).toBe(expected);
});
