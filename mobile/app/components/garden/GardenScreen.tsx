import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionStrip, StripButton } from 'app/components/common/ActionStrip';
import { Banner } from 'app/components/common/Banner';
import { IconButton } from 'app/components/common/IconButton';
import { Screen } from 'app/components/common/Screen';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import type { Size } from 'app/components/drawing/plane';
import { EmptyGarden } from 'app/components/garden/EmptyGarden';
import { GardenPager } from 'app/components/garden/scene/GardenPager';
import { GardenScene, type GardenSceneProps } from 'app/components/garden/scene/GardenScene';
import { PageArrows } from 'app/components/garden/scene/PageArrows';
import { SharePageButton } from 'app/components/garden/SharePageButton';
import { useArrivals } from 'app/components/garden/useArrivals';
import { useCardMove } from 'app/components/garden/useCardMove';
import { useSceneBirds } from 'app/components/garden/useSceneBirds';
import { MAX_GARDEN_PAGE_COUNT } from 'app/domain/gardenPosition';
import { getCommonName } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import type { ScreenProps } from 'app/navigation/routes';
import { useGardenSummary } from 'app/storage/useGarden';

function GardenPage(props: Omit<GardenSceneProps, 'birds'>): ReactElement {
  const birds = useSceneBirds(props.pageIndex);
  return <GardenScene birds={birds} {...props} />;
}

export function GardenScreen(props: ScreenProps<'Garden'>): ReactElement {
  const { navigation } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const summary = useGardenSummary();
  const [requestedPageIndex, showPage] = useState(0);
  const arrivals = useArrivals(showPage);
  const { movingSpecies, hasFailed, startMove, endMove, moveCard } = useCardMove(props, showPage);

  const moveInstruction =
    movingSpecies && t('garden.move.instruction', { name: getCommonName(movingSpecies, language) });
  useAnnouncement(moveInstruction);

  function turnToPage(pageIndex: number): void {
    arrivals.endArrivals();
    showPage(pageIndex);
  }

  // A card can be moved to a new page after the last one.
  const pageCount = Math.min(summary.pageCount + (movingSpecies ? 1 : 0), MAX_GARDEN_PAGE_COUNT);
  const position = {
    pageCount,
    pageIndex: Math.min(requestedPageIndex, pageCount - 1),
    onPageChange: turnToPage,
  };
  const isEmpty = summary.cardCount === 0;

  function renderPage(gardenPage: number, size: Size): ReactElement {
    if (isEmpty) return <EmptyGarden size={size} />;
    const selectSlot = (slot: number): void => void moveCard({ gardenPage, slot });
    return (
      <GardenPage
        pageIndex={gardenPage}
        size={size}
        arrivals={arrivals}
        move={movingSpecies ? { speciesId: movingSpecies.id, onSelectSlot: selectSlot } : undefined}
        onPressBird={(species) => navigation.navigate('CardDetail', { speciesId: species.id })}
        onStartMove={startMove}
      />
    );
  }

  return (
    <Screen
      title={t('garden.title')}
      subtitle={isEmpty ? undefined : t('garden.total', { total: summary.cardCount })}
      help={t('garden.help')}
      headerLeft={
        <IconButton
          icon="book-open-page-variant-outline"
          label={t('garden.openCollection')}
          onPress={() => navigation.navigate('Collection')}
        />
      }
      footer={
        !isEmpty && (
          <ActionStrip>
            <PageArrows {...position} />
            {movingSpecies ? (
              <StripButton icon="close" label={t('common.cancel')} onPress={endMove} />
            ) : (
              <SharePageButton gardenPage={position.pageIndex} />
            )}
          </ActionStrip>
        )
      }
    >
      {hasFailed && <Banner tone="danger" message={t('garden.move.failed')} />}
      {!hasFailed && moveInstruction !== null && (
        <Banner tone="info" icon="cursor-move" message={moveInstruction} />
      )}
      <GardenPager {...position} renderPage={renderPage} />
    </Screen>
  );
}
