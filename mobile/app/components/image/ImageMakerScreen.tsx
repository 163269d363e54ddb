import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSceneBirds } from 'app/components/garden/useSceneBirds';
import { BirdPicture } from 'app/components/image/BirdPicture';
import { GardenPicture } from 'app/components/image/GardenPicture';
import { PrintEditor } from 'app/components/image/PrintEditor';
import { getCommonName, type SpeciesId } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import type { ScreenProps } from 'app/navigation/routes';
import { useServices } from 'app/services';

function BirdPrintEditor({ speciesId }: { readonly speciesId: SpeciesId }): ReactElement {
  const species = useServices().catalogue.getSpecies(speciesId);
  const name = getCommonName(species, useLanguage());
  return (
    <PrintEditor
      title={name}
      subtitle={name === species.scientificName ? '' : species.scientificName}
      picturedSpecies={[species]}
      fileName={`songbough-${species.id}.jpg`}
      renderPicture={(pictureProps) => <BirdPicture species={species} {...pictureProps} />}
    />
  );
}

function GardenPrintEditor({ gardenPage }: { readonly gardenPage: number }): ReactElement {
  const { t } = useTranslation();
  const birds = useSceneBirds(gardenPage);
  return (
    <PrintEditor
      title={t('garden.title')}
      subtitle={t('image.gardenSubtitle', { total: birds.length })}
      picturedSpecies={birds.map(({ species }) => species)}
      fileName={`songbough-garden-${gardenPage + 1}.jpg`}
      renderPicture={(pictureProps) => (
        <GardenPicture birds={birds} gardenPage={gardenPage} {...pictureProps} />
      )}
    />
  );
}

export function ImageMakerScreen({ route: { params } }: ScreenProps<'ImageMaker'>): ReactElement {
  return 'speciesId' in params ? (
    <BirdPrintEditor speciesId={params.speciesId} />
  ) : (
    <GardenPrintEditor gardenPage={params.gardenPage} />
  );
}
