/** The italic is small for its em square, so Latin text is set this much larger than Han and kana. */
export const LATIN_FONT_SCALE = 1.15;

/** Upper estimate of the mean advance of a Latin letter, in ems of the unscaled font size. */
const LATIN_ADVANCE_EM = 0.52;

export const SMALL_KANA = 'ァィゥェォッャュョヮヵヶぁぃぅぇぉっゃゅょゎ';

const FORBIDDEN_AT_LINE_START = `${SMALL_KANA}ンー・）」`;
const FORBIDDEN_AT_LINE_END = '（「';

/** Frequent components of Japanese bird names (model-labelled). A break between components reads best. */
const NAME_COMPONENT_PATTERN = new RegExp(
  `アイサ アジサシ アホウドリ アメリカ インコ ウグイス ウズラ オーストラリア カイツブリ カケス ガシラ カッコウ カモメ
  ガモ ガラス カワセミ キジ キバシリ クイナ ゲラ ゴシキ コノハ サギ シギ シャクシ シャコ ショウビン スズメ ズク
  セキレイ セッカ センニュウ タイヨウ タイラン タヒバリ チドリ チメドリ チュウヒ チョウセン チョウ ツグミ ツバメ ヅル ハジロ
  ハチクイ ハチドリ バト ハヤブサ ヒタキ ビタキ ヒバリ ヒヨドリ ヒワ フウキン フクロウ ホオジロ マシコ ミズナギ
  ミツスイ ムクドリ ムシクイ メジロ モズ モドキ ヨシキリ ヨタカ レンジャク ワシ`
    .split(/\s+/)
    .join('|'),
  'g',
);

/** Added to the cost of a line break, which is its distance in characters from an even split. */
const BREAK_PENALTIES = { forbiddenCharacter: 100, singleCharacterLine: 10, insideComponent: 2.1 };

export function isLatinText(text: string): boolean {
  return /^[ -~]+$/.test(text);
}

/** Returns the length of `line` along its writing direction, in ems. */
export function measureLine(line: string): number {
  return isLatinText(line) ? line.length * LATIN_ADVANCE_EM : line.length;
}

export function measureLongestLine(lines: readonly string[]): number {
  return Math.max(...lines.map(measureLine));
}

function hyphenateWord(word: string, maxLetterCount: number): string[] {
  if (word.length <= maxLetterCount) return [word];
  const partCount = Math.ceil((word.length - 1) / (maxLetterCount - 1));
  const breakIndex = Math.floor(word.length / partCount);
  return [`${word.slice(0, breakIndex)}-`, ...hyphenateWord(word.slice(breakIndex), maxLetterCount)];
}

function findComponentBoundaries(name: string): number[] {
  return [...name.matchAll(NAME_COMPONENT_PATTERN)].flatMap((match) => [
    match.index,
    match.index + match[0].length,
  ]);
}

function breakCjkName(name: string, maxCharacterCount: number): string[] {
  if (name.length <= maxCharacterCount) return [name];

  const lineCount = Math.ceil(name.length / maxCharacterCount);
  const boundaries = findComponentBoundaries(name);
  const getBreakCost = (index: number): number => {
    const isForbidden =
      FORBIDDEN_AT_LINE_START.includes(name[index]) || FORBIDDEN_AT_LINE_END.includes(name[index - 1]);
    const imbalance = Math.abs(index - name.length / lineCount);
    const leavesOneCharacter = index === 1 || index === name.length - 1;
    return (
      imbalance +
      (isForbidden ? BREAK_PENALTIES.forbiddenCharacter : 0) +
      (leavesOneCharacter ? BREAK_PENALTIES.singleCharacterLine : 0) +
      (boundaries.includes(index) ? 0 : BREAK_PENALTIES.insideComponent)
    );
  };

  let breakIndex = maxCharacterCount;
  const minBreakIndex = name.length - (lineCount - 1) * maxCharacterCount;
  for (let index = maxCharacterCount - 1; index >= minBreakIndex; index -= 1) {
    if (getBreakCost(index) <= getBreakCost(breakIndex)) breakIndex = index;
  }
  return [name.slice(0, breakIndex), ...breakCjkName(name.slice(breakIndex), maxCharacterCount)];
}

/** Breaks a bird's name into lines of at most `maxLengthEm`. */
export function breakName(name: string, maxLengthEm: number): string[] {
  if (measureLine(name) <= maxLengthEm) return [name];
  if (!isLatinText(name)) return breakCjkName(name, Math.max(1, Math.floor(maxLengthEm)));

  const maxLetterCount = Math.max(2, Math.floor(maxLengthEm / LATIN_ADVANCE_EM));
  return name.split(' ').flatMap((word) => hyphenateWord(word, maxLetterCount));
}
