import type { CardSummary } from 'app/domain/card';
import type { Catalogue } from 'app/domain/catalogue';
import { isOnChecklist, type Checklist, type Species, type SpeciesId } from 'app/domain/species';

export interface NameMatch {
  readonly speciesId: SpeciesId;
  /** `affix` is a prefix or a suffix: Chinese and Japanese names end with the kind of bird (鹎, ツグミ). */
  readonly kind: 'exact' | 'affix' | 'substring';
}

export interface NoteMatch {
  readonly speciesId: SpeciesId;
  /** The note from shortly before the match. */
  readonly excerpt: string;
}

export interface SearchMatches {
  readonly names: readonly NameMatch[];
  readonly notes: readonly NoteMatch[];
}

export interface SearchResult {
  readonly species: Species;
  readonly card: CardSummary | undefined;
  readonly noteExcerpt: string | undefined;
}

/** Each weight exceeds the sum of the smaller ones, so the criteria apply in this order. */
const RELEVANCE_WEIGHTS = { exactName: 16, collected: 8, onChecklist: 4, nameAffix: 2, illustrated: 1 };

/** Returns one result for each matching species, the likeliest first. */
export function rankSearchResults(
  matches: SearchMatches,
  catalogue: Catalogue,
  cards: ReadonlyMap<SpeciesId, CardSummary>,
  checklist: Checklist,
): SearchResult[] {
  const matchKinds = new Map(matches.names.map((match) => [match.speciesId, match.kind]));
  const excerpts = new Map(matches.notes.map((match) => [match.speciesId, match.excerpt]));

  function computeRelevance(species: Species): number {
    return (
      (matchKinds.get(species.id) === 'exact' ? RELEVANCE_WEIGHTS.exactName : 0) +
      (cards.has(species.id) ? RELEVANCE_WEIGHTS.collected : 0) +
      (isOnChecklist(species, checklist) ? RELEVANCE_WEIGHTS.onChecklist : 0) +
      (matchKinds.get(species.id) === 'affix' ? RELEVANCE_WEIGHTS.nameAffix : 0) +
      (species.illustrationAsset !== null ? RELEVANCE_WEIGHTS.illustrated : 0)
    );
  }

  return [...new Set([...matchKinds.keys(), ...excerpts.keys()])]
    .flatMap((speciesId) => catalogue.findSpecies(speciesId) ?? [])
    .map((species) => ({ species, relevance: computeRelevance(species) }))
    .sort((first, second) => second.relevance - first.relevance)
    .map(({ species }) => ({ species, card: cards.get(species.id), noteExcerpt: excerpts.get(species.id) }));
}
