import { CHARACTER_PITCH_EM, COLUMN_PITCH_EM } from 'app/components/species/labelLayout';
import { isLatinText, measureLine, measureLongestLine, SMALL_KANA } from 'app/components/species/nameLines';

/** Characters whose vertical form is the horizontal one turned clockwise. */
const ROTATED_CHARACTERS = 'ー〜～－—…（）()「」-';

/** A small kana sits low and centred in horizontal text, and at the upper right in vertical text. */
const SMALL_KANA_OFFSET_EM = { x: 0.11, y: -0.15 };

/** Lower-case letters sit below the middle of their line. */
const LATIN_OFFSET_EM = 0.1;

interface VerticalGlyph {
  /** One character, or a whole column of Latin text. */
  readonly text: string;
  /** Centre of the glyph in ems: `x` from the block's centre line, `y` from its top. */
  readonly x: number;
  readonly y: number;
  readonly rotated: boolean;
}

/** Positions `columns` from right to left. React Native has no vertical writing mode. */
export function layoutVerticalGlyphs(columns: readonly string[]): VerticalGlyph[] {
  const blockLengthEm = measureLongestLine(columns);

  return columns.flatMap((column, columnIndex) => {
    const x = ((columns.length - 1) / 2 - columnIndex) * COLUMN_PITCH_EM;
    if (isLatinText(column)) {
      return [
        { text: column, x: x + LATIN_OFFSET_EM, y: (blockLengthEm * CHARACTER_PITCH_EM) / 2, rotated: true },
      ];
    }

    // As in calligraphy, a shorter continuation column ends level with the first one.
    const indentEm = columnIndex === 0 ? 0 : blockLengthEm - measureLine(column);
    return [...column].map((character, characterIndex) => {
      const offset = SMALL_KANA.includes(character) ? SMALL_KANA_OFFSET_EM : { x: 0, y: 0 };
      return {
        text: character,
        x: x + offset.x,
        y: (indentEm + characterIndex + 0.5) * CHARACTER_PITCH_EM + offset.y,
        rotated: ROTATED_CHARACTERS.includes(character),
      };
    });
  });
}
