import { type ColorName, PALETTES } from 'app/theme/palette';

const WCAG_AA_CONTRAST = 4.5;

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const COLOR_PAIRS = [
  ...combineColors(
    ['text', 'secondaryText', 'accent', 'success', 'warning', 'danger'],
    ['background', 'surface', 'fill'],
  ),
  ...combineColors(['text', 'accent'], ['accentFill', 'successFill', 'warningFill', 'dangerFill']),
  ...combineColors(['success'], ['successFill']),
  ...combineColors(['warning'], ['warningFill']),
  ...combineColors(['danger'], ['dangerFill']),
  ...combineColors(['onSolid'], ['accent', 'success', 'danger']),
  ...combineColors(['ink', 'secondaryInk', 'vermilion'], ['paper']),
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
  test.each(COLOR_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    const luminances = [palette[foreground], palette[background]].map(computeLuminance);
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
