import type { Illustration } from 'app/domain/illustration';

/** Returns the attribution that the artwork's licence requires: source works, editor and licence. */
export function formatCredit(illustrations: readonly Illustration[]): string {
  const sourceWorkIds = new Set(illustrations.map((illustration) => illustration.sourceWorkId));
  return `${[...sourceWorkIds].join(', ')} · Fugleramme · CC BY-SA 4.0`;
}
