import { createSampleFigures } from 'app/components/garden/__tests__/sampleScenes';
import { MIN_FONT_SIZE } from 'app/components/garden/geometry/placement';
import {
  getPictureRect,
  layoutGardenPicture,
  PIXELS_PER_UNIT,
  PRINT_FORMATS,
} from 'app/components/image/printLayout';

describe.each(PRINT_FORMATS)('a garden print in the %s format', (format) => {
  const picture = getPictureRect(format);
  const prints = [1, 2, 3, 4, 6, 12, 20, 30, 30, 30].map((birdCount, seed) => {
    const figures = createSampleFigures(seed, birdCount);
    const layout = layoutGardenPicture(figures, seed, picture);
    return { figures, layout, pixelsPerUnit: (PIXELS_PER_UNIT * picture.width) / layout.width };
  });

  test('has the proportions of the picture', () => {
    for (const { layout } of prints)
      expect(layout.width / layout.height).toBeCloseTo(picture.width / picture.height);
  });

  test('draws no bird above its own pixel size', () => {
    const magnifications = prints.flatMap(({ figures, layout, pixelsPerUnit }) =>
      layout.placements
        .filter(({ kind }) => kind === 'bird')
        .map(({ slot, frame }) => (frame.width * pixelsPerUnit) / figures[slot].picture!.pixelWidth),
    );

    expect(Math.max(...magnifications)).toBeCloseTo(1, 5);
  });

  test('sets even a page of the longest names at 11 pixels or more', () => {
    for (const { pixelsPerUnit } of prints) expect(MIN_FONT_SIZE * pixelsPerUnit).toBeGreaterThan(11);
  });
});
