import { getElapsedTime } from 'app/community/elapsedTime';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

test.each([
  ['2027-01-08T12:05:00Z', { unit: 'justNow', amount: 0 }],
  ['2027-01-08T11:59:01Z', { unit: 'justNow', amount: 0 }],
  ['2027-01-08T11:59:00Z', { unit: 'minutes', amount: 1 }],
  ['2027-01-08T11:00:01Z', { unit: 'minutes', amount: 59 }],
  ['2027-01-07T12:00:01Z', { unit: 'hours', amount: 23 }],
  ['2027-01-01T12:00:01Z', { unit: 'days', amount: 6 }],
  ['2027-01-01T12:00:00Z', null],
])('describes %s as %j', (timestamp, expected) => {
  expect(getElapsedTime(timestamp, NOW_MS)).toEqual(expected);
});
