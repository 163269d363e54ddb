/** Scientific names of one trial: its label, and each pipeline's candidates, best first. */
export interface TrialOutcome {
  readonly expected: string | null;
  readonly isHeldOut: boolean;
  readonly stock: readonly string[];
  readonly app: readonly string[];
}

type Pipeline = 'stock' | 'app';

interface Measure {
  readonly name: string;
  readonly isAveraged: boolean;
  readonly scoreTrial: (names: readonly string[], expected: string | null) => number;
}

const BIRD_MEASURES: readonly Measure[] = [
  {
    name: 'right bird first',
    isAveraged: false,
    scoreTrial: (names, expected) => Number(names[0] === expected),
  },
  {
    name: 'right bird listed',
    isAveraged: false,
    scoreTrial: (names, expected) => Number(names.some((name) => name === expected)),
  },
  {
    name: 'wrong rows per clip',
    isAveraged: true,
    scoreTrial: (names, expected) => names.filter((name) => name !== expected).length,
  },
];

const NON_BIRD_MEASURES: readonly Measure[] = [
  { name: 'clips with a candidate', isAveraged: false, scoreTrial: (names) => Number(names.length > 0) },
];

const COLUMN_WIDTHS = [24, 24, 16, 16, 0];

export const REPORT_HEADER = [
  'Condition (trials)',
  'Measure: stock → app',
  'All',
  'Tuning half',
  'Held-out half',
];

function computeMeasure(measure: Measure, outcomes: readonly TrialOutcome[], pipeline: Pipeline): string {
  const total = outcomes.reduce(
    (sum, outcome) => sum + measure.scoreTrial(outcome[pipeline], outcome.expected),
    0,
  );
  return measure.isAveraged ? (total / outcomes.length).toFixed(2) : String(total);
}

function comparePipelines(measure: Measure, outcomes: readonly TrialOutcome[]): string {
  if (outcomes.length === 0) return '-';
  return `${computeMeasure(measure, outcomes, 'stock')} → ${computeMeasure(measure, outcomes, 'app')}`;
}

/** Returns one row per measure. */
export function summarizeCondition(name: string, outcomes: readonly TrialOutcome[]): string[][] {
  const hasBirds = outcomes.some((outcome) => outcome.expected !== null);
  const halves = [
    outcomes.filter(({ isHeldOut }) => !isHeldOut),
    outcomes.filter(({ isHeldOut }) => isHeldOut),
  ];
  return (hasBirds ? BIRD_MEASURES : NON_BIRD_MEASURES).map((measure) => [
    `${name} (${outcomes.length})`,
    measure.name,
    ...[outcomes, ...halves].map((subset) => comparePipelines(measure, subset)),
  ]);
}

export function formatRow(cells: readonly string[]): string {
  return cells.map((cell, index) => cell.padEnd(COLUMN_WIDTHS[index])).join('');
}
