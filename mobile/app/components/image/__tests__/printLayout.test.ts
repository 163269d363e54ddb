import { createSampleFigures } from 'app/components/garden/__tests__/sampleScenes';
import { MIN_FONT_SIZE } from 'app/components/garden/geometry/placement';
import {
  EXPORT_PIXEL_WIDTH,
  getPictureRect,
  layoutGardenPicture,
  PRINT_FORMATS,
  PRINT_SIZES,
} from 'app/components/image/printLayout';

describe.each(PRINT_FORMATS)('a full garden page of the longest names in the %s format', (format) => {
  const picture = getPictureRect(format);
  const layouts = [0, 1, 2, 3].map((seed) =>
    layoutGardenPicture(createSampleFigures(seed, 30), seed, picture),
  );

  test('has the proportions of the picture', () => {
    for (const { width, height } of layouts)
      expect(width / height).toBeCloseTo(picture.width / picture.height);
  });

  test('sets names at 14 pixels or more', () => {
    const picturePixelWidth = (EXPORT_PIXEL_WIDTH * picture.width) / PRINT_SIZES[format].width;

    for (const { width } of layouts) expect((MIN_FONT_SIZE * picturePixelWidth) / width).toBeGreaterThan(14);
  });
});
