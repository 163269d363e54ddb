import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SpeciesPlate } from 'app/components/card/SpeciesPlate';
import { EmptyState } from 'app/components/common/EmptyState';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import type { Species } from 'app/domain/species';

/** Shows a species that has no card, so that its appearance can be checked. It writes nothing. */
export function UncollectedSpeciesView({ species }: { readonly species: Species }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('card.speciesTitle')}>
      <ScrollContent>
        <SpeciesPlate species={species} state="uncollected" />
        <EmptyState title={t('card.state.uncollected')} message={t('card.uncollectedNotice')} />
      </ScrollContent>
    </Screen>
  );
}
