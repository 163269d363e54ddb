import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { getCenter, type Size } from 'app/components/drawing/plane';
import { layoutScene } from 'app/components/garden/geometry/sceneLayout';
import type { Perch } from 'app/components/garden/geometry/skeleton';
import { composeScene, getSceneScale } from 'app/components/garden/scene/composeScene';
import { EmptySlot } from 'app/components/garden/scene/EmptySlot';
import { Inscription } from 'app/components/garden/scene/Inscription';
import { Painting } from 'app/components/garden/scene/Painting';
import { createFigure, type SceneBird } from 'app/components/garden/scene/sceneBird';
import { SceneFigure } from 'app/components/garden/scene/SceneFigure';
import { SLOTS_PER_PAGE } from 'app/domain/card';
import { getCommonName, type Species, type SpeciesId } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { usePalette } from 'app/theme/useTheme';

interface PendingMove {
  readonly speciesId: SpeciesId;
  readonly onSelectSlot: (slot: number) => void;
}

export interface GardenSceneProps {
  /** The page is repainted when the identity of this array changes. */
  readonly birds: readonly SceneBird[];
  /** Selects the shape and the colours of the tree. */
  readonly pageIndex: number;
  readonly size: Size;
  readonly onPressBird: (species: Species) => void;
  readonly onStartMove?: (species: Species) => void;
  /** While a move is pending, every slot of the page is a destination. */
  readonly move?: PendingMove;
  /** Birds that are new to the garden, oldest first. The page scrolls to the newest. */
  readonly arrivals?: { readonly speciesIds: readonly SpeciesId[]; readonly isAnimated: boolean };
}

/** One page of a garden. It scrolls vertically when its names would not fit at their minimum size. */
export function GardenScene({
  birds,
  pageIndex,
  size,
  onPressBird,
  onStartMove,
  move,
  arrivals,
}: GardenSceneProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { assets } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const scale = getSceneScale(size, useWindowDimensions().fontScale);
  const { width, height } = size;
  const minSlotCount = move ? SLOTS_PER_PAGE : 1;
  const inscription = t('garden.inscription');

  const { layout, layers, inscriptionRect } = useMemo(() => {
    const figures = birds.map((bird) => createFigure(bird, assets, language));
    const options = { seed: pageIndex, width: width / scale, height: height / scale, figures, minSlotCount };
    return composeScene(layoutScene(options), inscription);
  }, [assets, birds, height, inscription, language, minSlotCount, pageIndex, scale, width]);

  const featuredSpeciesId = move?.speciesId ?? arrivals?.speciesIds.at(-1);
  const featuredSlot = birds.find(({ species }) => species.id === featuredSpeciesId)?.slot;
  const featuredFrame = layout.placements.find(({ slot }) => slot === featuredSlot)?.frame;
  const featuredY = featuredFrame && getCenter(featuredFrame).y * scale;
  useEffect(() => {
    if (featuredY === undefined) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, featuredY - height / 2), animated: false });
  }, [featuredY, height]);

  function getLabel({ species, restored }: SceneBird): string {
    const name = getCommonName(species, language);
    if (move) return t(species.id === move.speciesId ? 'garden.move.keep' : 'garden.move.swap', { name });
    return restored ? t('garden.restoredBird', { name }) : name;
  }

  function renderPerch(perch: Perch): ReactElement | null {
    const { slot } = perch;
    const bird = birds.find((candidate) => candidate.slot === slot);
    const placement = layout.placements.find((candidate) => candidate.slot === slot);
    if (!bird || !placement) {
      if (!move || slot >= SLOTS_PER_PAGE) return null;
      return <EmptySlot key={slot} perch={perch} scale={scale} onPress={() => move.onSelectSlot(slot)} />;
    }

    const { species } = bird;
    return (
      <SceneFigure
        key={species.id}
        bird={bird}
        placement={placement}
        scale={scale}
        label={getLabel(bird)}
        isSelected={species.id === move?.speciesId}
        isArriving={arrivals?.isAnimated === true && arrivals.speciesIds.includes(species.id)}
        onPress={() => (move ? move.onSelectSlot(slot) : onPressBird(species))}
        onStartMove={onStartMove && (() => onStartMove(species))}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      bounces={false}
      overScrollMode="never"
      contentContainerStyle={{ height: layout.height * scale }}
    >
      <Painting layers={layers} width={layout.width} height={layout.height} scale={scale} />
      {inscriptionRect && !move && <Inscription rect={inscriptionRect} scale={scale} palette={palette} />}
      {layout.perches.map(renderPerch)}
    </ScrollView>
  );
}
