import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StripButton } from 'app/components/common/ActionStrip';
import { Menu } from 'app/components/common/Menu';
import { useStackNavigation } from 'app/navigation/routes';
import { useGardenPage } from 'app/storage/useGarden';

export function SharePageButton({ gardenPage }: { readonly gardenPage: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const cards = useGardenPage(gardenPage);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const speciesIds = cards.filter((card) => card.unlocked).map((card) => card.speciesId);
  const hasUnlockedCard = speciesIds.length > 0;

  return (
    <>
      <StripButton
        icon="export-variant"
        label={t('garden.share.title')}
        disabled={cards.length === 0}
        onPress={() => setIsMenuOpen(true)}
      />
      <Menu
        visible={isMenuOpen}
        title={t('garden.share.title')}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            icon: 'image-outline',
            label: t('garden.share.image'),
            description: t('garden.share.imageDescription'),
            onSelect: () => navigation.navigate('ImageMaker', { gardenPage }),
          },
          {
            icon: 'account-group-outline',
            label: t('garden.share.plaza'),
            description: t(
              hasUnlockedCard ? 'garden.share.plazaDescription' : 'garden.share.plazaUnavailable',
            ),
            disabled: !hasUnlockedCard,
            onSelect: () => navigation.navigate('ComposeShare', { speciesIds }),
          },
        ]}
      />
    </>
  );
}
