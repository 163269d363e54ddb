import { MultiBar, Presets } from 'cli-progress';

export interface ProgressBar {
  readonly update: (completed: number, total: number) => void;
  readonly stop: () => void;
}

// Without `linewrap`, a build that exits while a bar is shown leaves the terminal's line wrapping off.
const multiBar = new MultiBar(
  {
    format: '{bar} {percentage}% {label}',
    barsize: 24,
    clearOnComplete: true,
    autopadding: true,
    linewrap: true,
  },
  Presets.shades_classic,
);
let activeBarCount = 0;

/**
 * Prints `line` above the bars. It goes to standard error, so that a command which builds the assets first keeps
 * standard output for its result.
 */
export function printStatus(line: string): void {
  if (activeBarCount === 0) {
    console.error(line);
    return;
  }
  multiBar.log(`${line}\n`);
  multiBar.update();
}

/** Shows a bar on standard error, below any others in progress. Draws nothing when that is not a terminal. */
export function startProgressBar(label: string): ProgressBar {
  if (!process.stderr.isTTY) return { update: () => {}, stop: () => {} };
  const bar = multiBar.create(1, 0, { label });
  activeBarCount += 1;
  return {
    update: (completed, total) => {
      bar.setTotal(total);
      bar.update(completed);
    },
    stop: () => {
      multiBar.remove(bar);
      activeBarCount -= 1;
      if (activeBarCount === 0) multiBar.stop();
    },
  };
}
