import { formatLocalDay, formatLocalMonth, formatTimestamp } from 'app/domain/timestamp';

test.each([
  [540, '2027-01-01T00:30:00+09:00'],
  [480, '2026-12-31T23:30:00+08:00'],
  [0, '2026-12-31T15:30:00+00:00'],
  [-210, '2026-12-31T12:00:00-03:30'],
])('formatTimestamp writes local time for an offset of %i minutes', (offsetMinutes, expected) => {
  expect(formatTimestamp(new Date('2026-12-31T15:30:00Z'), offsetMinutes)).toBe(expected);
});

test('one instant is shown as the day at the offset that it was stored with', () => {
  expect(formatLocalDay('2027-01-01T00:30:00+09:00', 'zh')).toBe('2027年1月1日');
  expect(formatLocalDay('2026-12-31T23:30:00+08:00', 'zh')).toBe('2026年12月31日');
});

test('formatLocalMonth uses the stored offset', () => {
  expect(formatLocalMonth('2027-01-01T00:30:00+09:00', 'ja')).toBe('2027年1月');
});
