import { type ReactElement, useState } from 'react';
import { CardView } from 'app/components/card/CardView';
import { DeleteCardDialog } from 'app/components/card/DeleteCardDialog';
import { UncollectedSpeciesView } from 'app/components/card/UncollectedSpeciesView';
import type { ScreenProps } from 'app/navigation/routes';
import { useServices } from 'app/services';
import { useCard } from 'app/storage/useGarden';

export function CardDetailScreen({ route, navigation }: ScreenProps<'CardDetail'>): ReactElement {
  const species = useServices().catalogue.getSpecies(route.params.speciesId);
  const card = useCard(species.id);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  return (
    <>
      {card ? (
        <CardView
          key={card.id}
          species={species}
          card={card}
          onDelete={() => setIsDeleteDialogVisible(true)}
        />
      ) : (
        <UncollectedSpeciesView species={species} />
      )}
      <DeleteCardDialog
        visible={isDeleteDialogVisible}
        species={species}
        onClose={() => setIsDeleteDialogVisible(false)}
        onHidden={() => {
          if (!card) navigation.goBack();
        }}
      />
    </>
  );
}
