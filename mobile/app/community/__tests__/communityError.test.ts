import { ERROR_CODES, ISSUE_CODES } from '@songbough/contract';
import { CLIENT_ERROR_CODES } from 'app/community/communityError';
import { LANGUAGES } from 'app/domain/language';
import { RESOURCES } from 'app/locales/resources';

describe.each(LANGUAGES)('in %s', (language) => {
  const { errors, issues } = RESOURCES[language].account;

  test('translates every error code', () => {
    expect(Object.keys(errors).sort()).toEqual([...ERROR_CODES, ...CLIENT_ERROR_CODES].sort());
  });

  test('translates every issue code', () => {
    expect(Object.keys(issues)).toEqual(expect.arrayContaining([...ISSUE_CODES]));
  });
});
