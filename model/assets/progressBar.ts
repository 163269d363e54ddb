import { MultiBar, Presets } from 'cli-progress';

export interface ProgressBar {
  readonly update: (completed: number, total: number) => void;
  readonly stop: () => void;
}

const multiBar = new MultiBar(
  { format: '{bar} {percentage}% {label}', barsize: 24, clearOnComplete: true, autopadding: true },
  Presets.shades_classic,
);
let activeBarCount = 0;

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
