import { RESOURCES } from 'app/locales/resources';

function flattenStrings(table: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function mapKeysToVariables(table: object) {
  return Object.fromEntries(
    flattenStrings(table).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

test('both languages have the same keys, with the same variables', () => {
  expect(mapKeysToVariables(RESOURCES.ja)).toEqual(mapKeysToVariables(RESOURCES.zh));
});

test('no string is empty', () => {
  expect(flattenStrings(RESOURCES).filter(([, text]) => text === '')).toEqual([]);
});

test('no string uses the variable `count`, for which i18next needs Intl.PluralRules', () => {
  expect(flattenStrings(RESOURCES).filter(([, text]) => text.includes('{{count}}'))).toEqual([]);
});

test('no Chinese string contains hiragana', () => {
  expect(flattenStrings(RESOURCES.zh).filter(([, text]) => /\p{Script=Hiragana}/u.test(text))).toEqual([]);
});
