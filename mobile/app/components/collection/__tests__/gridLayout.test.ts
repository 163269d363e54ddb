import { computeGridMetrics } from 'app/components/collection/gridLayout';

test.each([
  { windowWidth: 320, fontScale: 1, expected: 3 },
  { windowWidth: 430, fontScale: 1, expected: 3 },
  { windowWidth: 390, fontScale: 2, expected: 2 },
  { windowWidth: 820, fontScale: 1, expected: 5 },
])(
  '$windowWidth pt at font scale $fontScale has $expected columns',
  ({ windowWidth, fontScale, expected }) => {
    expect(computeGridMetrics(windowWidth, fontScale).columnCount).toBe(expected);
  },
);
