import { breakName, isLatinText, measureLine, measureLongestLine } from 'app/components/species/nameLines';

/** Distance between characters of a column and between columns, in ems. */
export const CHARACTER_PITCH_EM = 1.06;
export const COLUMN_PITCH_EM = 1.22;

/** Margins around the text, in ems. The top one holds the dyed band and the hole for the thread. */
export const LABEL_MARGIN_EM = { top: 1.15, bottom: 0.5, side: 0.4 } as const;

const VERTICAL_MARGINS_EM = LABEL_MARGIN_EM.top + LABEL_MARGIN_EM.bottom;
const MIN_ASPECT_RATIO = 2.6;

/** A name up to this length is never split into two columns. */
const SHORT_NAME_LENGTH_EM = 4;

/** A name that fits one column is split only when that multiplies its font size by more than this. */
const SECOND_COLUMN_MIN_GAIN = 1.45;

export interface LabelLayout {
  readonly width: number;
  readonly height: number;
  readonly fontSize: number;
  /** In reading order: the first column is drawn on the right. */
  readonly columns: readonly string[];
}

interface LabelLimits {
  readonly maxWidth: number;
  readonly maxHeight: number;
  readonly maxFontSize: number;
  /** A name takes a second column when one column would set it below this size. */
  readonly minFontSize: number;
}

function splitIntoTwoColumns(name: string): string[] {
  if (isLatinText(name)) return name.split(' ');
  return breakName(name, Math.floor(name.length / 2) + 1);
}

function getWidthEm(columns: readonly string[]): number {
  return columns.length * COLUMN_PITCH_EM + 2 * LABEL_MARGIN_EM.side;
}

function getHeightEm(columns: readonly string[]): number {
  return measureLongestLine(columns) * CHARACTER_PITCH_EM + VERTICAL_MARGINS_EM;
}

function canSplit(name: string): boolean {
  return measureLine(name) > SHORT_NAME_LENGTH_EM;
}

/** Returns the smallest `maxHeight` with which `layoutLabel` can set `name` at `fontSize`. */
export function getMinLabelHeight(name: string, fontSize: number): number {
  return getHeightEm(canSplit(name) ? splitIntoTwoColumns(name) : [name]) * fontSize;
}

/** Fits a vertically written label for `name` within `limits`. */
export function layoutLabel(name: string, limits: LabelLimits): LabelLayout {
  const fitColumns = (columns: readonly string[]): LabelLayout => {
    const fontSize = Math.min(
      limits.maxFontSize,
      limits.maxWidth / getWidthEm(columns),
      limits.maxHeight / getHeightEm(columns),
    );
    const heightEm = Math.max(getHeightEm(columns), getWidthEm([name]) * MIN_ASPECT_RATIO);
    const height = Math.min(limits.maxHeight, heightEm * fontSize);
    return { columns, fontSize, width: getWidthEm(columns) * fontSize, height };
  };

  const oneColumn = fitColumns([name]);
  if (!canSplit(name)) return oneColumn;
  const twoColumns = fitColumns(splitIntoTwoColumns(name));
  const minGain = oneColumn.fontSize < limits.minFontSize ? 1 : SECOND_COLUMN_MIN_GAIN;
  return twoColumns.fontSize > oneColumn.fontSize * minGain ? twoColumns : oneColumn;
}
