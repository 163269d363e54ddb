import type { FontFamily } from 'app/assets/types';

export interface FontSource {
  readonly typeface: string;
  readonly packageName: string;
  readonly file: string;
}

function describeGoogleFont(typeface: string, style: string): FontSource {
  return {
    typeface,
    packageName: `@expo-google-fonts/${typeface.toLowerCase().replaceAll(' ', '-')}`,
    file: `${style}/${typeface.replaceAll(' ', '')}_${style}.ttf`,
  };
}

export const FONT_SOURCES: Readonly<Record<FontFamily, FontSource>> = {
  SerifZh: describeGoogleFont('Noto Serif SC', '600SemiBold'),
  SerifJa: describeGoogleFont('Noto Serif JP', '600SemiBold'),
  SerifLatinItalic: describeGoogleFont('EB Garamond', '500Medium_Italic'),
  SansZh: describeGoogleFont('Noto Sans SC', '400Regular'),
  SansZhBold: describeGoogleFont('Noto Sans SC', '700Bold'),
  SansJa: describeGoogleFont('Noto Sans JP', '400Regular'),
  SansJaBold: describeGoogleFont('Noto Sans JP', '700Bold'),
};
