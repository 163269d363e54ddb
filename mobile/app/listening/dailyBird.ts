import { isOnChecklist, type Checklist, type Species } from 'app/domain/species';

const MS_PER_DAY = 86_400_000;
/** A prime above the species count: every species comes up once per cycle, and relatives are days apart. */
const INDEX_STRIDE = 7919;

/** Returns the illustrated species on `checklist` that the idle screen shows on the local day of `date`. */
export function selectDailyBird(allSpecies: readonly Species[], checklist: Checklist, date: Date): Species {
  const choices = allSpecies.filter(
    (species) => species.illustrationAsset !== null && isOnChecklist(species, checklist),
  );
  const dayIndex = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
  return choices[Math.abs(dayIndex * INDEX_STRIDE) % choices.length];
}
