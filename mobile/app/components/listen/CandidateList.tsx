import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { EmptyState } from 'app/components/common/EmptyState';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { Separator } from 'app/components/common/Separator';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { CandidateRow } from 'app/components/listen/CandidateRow';
import { listNotices } from 'app/components/listen/listNotices';
import { getCommonName } from 'app/domain/species';
import type { ListeningOutcome } from 'app/listening/listeningState';
import { useLanguage } from 'app/locales/useLanguage';
import { useStackNavigation } from 'app/navigation/routes';
import { useServices } from 'app/services';
import { SPACING } from 'app/theme/metrics';

export function CandidateList({ outcome }: { readonly outcome: ListeningOutcome }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { catalogue } = useServices();
  const { session, spectrogramUris } = outcome;
  const bestCandidate = session.candidates.at(0);

  useAnnouncement(
    bestCandidate
      ? t('candidates.announcement', {
          total: session.candidates.length,
          name: getCommonName(catalogue.getSpecies(bestCandidate.speciesId), language),
        })
      : t('candidates.empty.title'),
  );

  return (
    <ScrollContent>
      {session.origin === 'import' && <Banner tone="info" message={t('candidates.referenceOnly')} />}
      {listNotices(outcome, t).map((notice) => (
        <Banner key={notice.message} tone="warning" {...notice} />
      ))}
      {bestCandidate ? (
        <>
          <AppText size="footnote" color="secondaryText" style={styles.warning}>
            {t('candidates.warning')}
          </AppText>
          <Separator />
          {session.candidates.map((candidate, rankIndex) => (
            <CandidateRow
              key={candidate.speciesId}
              session={session}
              candidate={candidate}
              rankIndex={rankIndex}
              spectrogramUri={spectrogramUris.get(candidate.windowStartSec)}
            />
          ))}
        </>
      ) : (
        <EmptyState
          icon={outcome.hasSignal ? 'ear-hearing' : 'volume-off'}
          title={t('candidates.empty.title')}
          message={outcome.hasSignal ? t('candidates.empty.message') : undefined}
          action={{
            variant: 'secondary',
            label: t('listen.tips'),
            onPress: () => navigation.navigate('HelpArticle', { topic: 'recording' }),
          }}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ warning: { paddingHorizontal: SPACING.lg, paddingVertical: 10 } });
