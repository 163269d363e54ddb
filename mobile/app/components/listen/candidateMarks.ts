import type { TFunction } from 'i18next';
import type { Tone } from 'app/components/common/tone';
import type { CardSummary } from 'app/domain/card';
import { isOnChecklist, type Checklist, type Species } from 'app/domain/species';

interface Mark {
  readonly label: string;
  readonly tone: Tone;
}

/** Says whether the species is new to the garden, restored from a backup, or confirmed before. */
export function getCardMark(card: CardSummary | undefined, t: TFunction): Mark {
  if (!card) return { label: t('candidates.card.new'), tone: 'success' };
  if (!card.unlocked) return { label: t('candidates.card.restored'), tone: 'info' };
  return { label: t('candidates.card.confirmed', { total: card.confirmCount }), tone: 'neutral' };
}

/** Says where the species is recorded, or warns that it is missing from the chosen `checklist`. */
export function getChecklistMark(species: Species, checklist: Checklist, t: TFunction): Mark {
  if (!isOnChecklist(species, checklist)) {
    return { label: t(`candidates.checklist.unlisted.${checklist}`), tone: 'warning' };
  }
  const onlyCountry = species.inChina ? 'china' : 'japan';
  const countries = species.inChina && species.inJapan ? checklist : onlyCountry;
  return { label: t(`candidates.checklist.listed.${countries}`), tone: 'neutral' };
}
