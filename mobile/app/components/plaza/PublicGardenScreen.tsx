import type { PublicGarden } from '@songbough/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from 'app/community/communityError';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { useScreenQuery } from 'app/community/useScreenQuery';
import { MemberGate } from 'app/components/account/MemberGate';
import { ActionStrip } from 'app/components/common/ActionStrip';
import { Banner } from 'app/components/common/Banner';
import { EmptyState } from 'app/components/common/EmptyState';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { GardenPager } from 'app/components/garden/scene/GardenPager';
import { GardenScene } from 'app/components/garden/scene/GardenScene';
import { PageArrows } from 'app/components/garden/scene/PageArrows';
import { QueryContent } from 'app/components/plaza/QueryContent';
import { SLOTS_PER_PAGE } from 'app/domain/card';
import { splitIntoChunks } from 'app/domain/chunks';
import { useStackNavigation, type ScreenProps } from 'app/navigation/routes';
import { useServices } from 'app/services';

function PublicGardenPages({ garden }: { readonly garden: PublicGarden }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { catalogue } = useServices();
  const [requestedPageIndex, setPageIndex] = useState(0);

  const pages = useMemo(() => {
    const knownSpecies = garden.birds.flatMap(
      (bird) => catalogue.findSpeciesByScientificName(bird.scientificName) ?? [],
    );
    if (knownSpecies.length === 0) return [[]];
    return splitIntoChunks(knownSpecies, SLOTS_PER_PAGE).map((pageSpecies) =>
      pageSpecies.map((species, slot) => ({ species, slot })),
    );
  }, [catalogue, garden]);
  const speciesCount = garden.birds.length;
  // A newer server accepts species that this app's catalogue lacks.
  const unknownSpeciesCount = speciesCount - pages.flat().length;
  const paging = {
    pageCount: pages.length,
    pageIndex: Math.min(requestedPageIndex, pages.length - 1),
    onPageChange: setPageIndex,
  };

  return (
    <>
      <Banner
        message={
          speciesCount === 0 ? t('plaza.garden.empty') : t('plaza.garden.summary', { total: speciesCount })
        }
      />
      {unknownSpeciesCount > 0 && (
        <Banner tone="info" message={t('plaza.garden.unknownSpecies', { total: unknownSpeciesCount })} />
      )}
      <GardenPager
        {...paging}
        renderPage={(pageIndex, size) => (
          <GardenScene
            birds={pages[pageIndex]}
            pageIndex={pageIndex}
            size={size}
            onPressBird={(species) => navigation.navigate('CardDetail', { speciesId: species.id })}
          />
        )}
      />
      {pages.length > 1 && (
        <ActionStrip>
          <PageArrows {...paging} />
        </ActionStrip>
      )}
    </>
  );
}

function PublicGardenContent({ memberId }: { readonly memberId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useScreenQuery(useMemberSession().queries.getPublicGardenQuery(memberId));

  switch (query.error && getErrorCode(query.error)) {
    case 'member_blocked':
      return (
        <ScrollContent>
          <EmptyState
            icon="account-cancel-outline"
            title={t('plaza.garden.blockedTitle')}
            message={t('plaza.garden.blockedMessage')}
            action={{
              label: t('account.blocked.title'),
              onPress: () => navigation.navigate('BlockedMembers'),
            }}
          />
        </ScrollContent>
      );
    case 'not_found':
      return (
        <ScrollContent>
          <EmptyState
            icon="tree-outline"
            title={t('plaza.garden.missingTitle')}
            message={t('plaza.garden.missingMessage')}
          />
        </ScrollContent>
      );
    default:
      return <QueryContent query={query} renderData={(garden) => <PublicGardenPages garden={garden} />} />;
  }
}

export function PublicGardenScreen({ route }: ScreenProps<'PublicGarden'>): ReactElement {
  const { t } = useTranslation();
  const { memberId, nickname } = route.params;
  return (
    <Screen hasUserTitle title={t('plaza.garden.title', { nickname })}>
      <MemberGate>
        <PublicGardenContent memberId={memberId} />
      </MemberGate>
    </Screen>
  );
}
