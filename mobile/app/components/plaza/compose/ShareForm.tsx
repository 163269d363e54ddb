import { countCharacters, LIMITS, normalizeText, type OwnShare } from '@songbough/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useCommunity } from 'app/community/CommunityProvider';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { FormField } from 'app/components/account/FormField';
import { ActionStrip, StripButton } from 'app/components/common/ActionStrip';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { SegmentedControl } from 'app/components/common/SegmentedControl';
import { RULES_VERSION } from 'app/components/plaza/CommunityRules';
import { CardPicker } from 'app/components/plaza/compose/CardPicker';
import { PayloadPreview } from 'app/components/plaza/compose/PayloadPreview';
import { RulesSheet } from 'app/components/plaza/compose/RulesSheet';
import { useShareForm } from 'app/components/plaza/compose/useShareForm';
import { OfflineBanner } from 'app/components/plaza/OfflineBanner';
import { getCommonName, type SpeciesId } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { BAR_MAX_FONT_SCALE, SPACING } from 'app/theme/metrics';

interface ShareFormProps {
  readonly requestedSpeciesIds: readonly SpeciesId[] | undefined;
  readonly onDraftReplaced: () => void;
  readonly onSubmitted: (share: OwnShare) => void;
}

export function ShareForm({
  requestedSpeciesIds,
  onDraftReplaced,
  onSubmitted,
}: ShareFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const { shareableSpeciesIds, onRulesAccepted } = useCommunity();
  const { actions } = useMemberSession();
  const { form, saveDraft, hasSaveFailed } = useShareForm(requestedSpeciesIds, onDraftReplaced);
  const [speciesIds, typedText] = useWatch({ control: form.control, name: ['speciesIds', 'publicText'] });
  const [step, setStep] = useState<'birds' | 'text'>(speciesIds.length > 0 ? 'text' : 'birds');
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);
  const [submittedShare, setSubmittedShare] = useState<OwnShare | null>(null);

  // A selected card can be deleted in another tab while this form is open.
  const selectedIds = speciesIds.filter((speciesId) => shareableSpeciesIds.includes(speciesId));
  const selectedSpecies = selectedIds.map(catalogue.getSpecies);
  const hasSelection = selectedIds.length > 0;
  const birds = selectedSpecies.map((species) => ({
    commonName: getCommonName(species, language),
    scientificName: species.scientificName,
  }));
  const publicText = normalizeText(typedText);

  function selectSpecies(newIds: SpeciesId[]): void {
    form.setValue('speciesIds', newIds);
    saveDraft();
  }

  function toggleSpecies(speciesId: SpeciesId): void {
    selectSpecies(
      selectedIds.includes(speciesId)
        ? selectedIds.filter((id) => id !== speciesId)
        : [...selectedIds, speciesId],
    );
  }

  function openRulesSheet(): void {
    saveDraft();
    Keyboard.dismiss();
    setIsRulesSheetOpen(true);
  }

  async function submitShare(): Promise<void> {
    setSubmittedShare(await actions.submitShare({ birds, publicText }));
    onRulesAccepted(RULES_VERSION);
  }

  const birdsStep = (
    <>
      <CardPicker selectedIds={selectedIds} onToggle={toggleSpecies} />
      <ActionStrip>
        <StripButton
          label={t('plaza.compose.clearSelection')}
          disabled={!hasSelection}
          onPress={() => selectSpecies([])}
        />
        <AppText
          centered
          size="subhead"
          font="bold"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.total}
        >
          {t('plaza.compose.selectedTotal', { total: selectedIds.length, limit: LIMITS.birdsPerShare })}
        </AppText>
        <StripButton
          label={t('plaza.compose.next')}
          disabled={!hasSelection}
          onPress={() => setStep('text')}
        />
      </ActionStrip>
    </>
  );

  const textStep = (
    <>
      <ScrollContent padded keyboardDismissMode="on-drag">
        <FormField
          multiline
          control={form.control}
          name="publicText"
          label={t('plaza.compose.publicText')}
          placeholder={t('plaza.compose.placeholder')}
          hint={t('plaza.compose.textHint')}
          counter={`${countCharacters(publicText)} / ${LIMITS.publicTextMaxLength}`}
          onChangeText={saveDraft}
        />
        <PayloadPreview selectedSpecies={selectedSpecies} publicText={publicText} />
      </ScrollContent>
      <ActionStrip>
        <StripButton
          icon="send-outline"
          label={t('plaza.compose.reviewRules')}
          disabled={!hasSelection}
          onPress={() => void form.handleSubmit(openRulesSheet)()}
        />
      </ActionStrip>
    </>
  );

  return (
    <>
      <OfflineBanner />
      {hasSaveFailed && <Banner tone="danger" message={t('plaza.compose.draftNotSaved')} />}
      <ContentColumn style={styles.steps}>
        <SegmentedControl
          label={t('plaza.compose.steps')}
          segments={[
            { value: 'birds', label: t('plaza.compose.birdsStep') },
            { value: 'text', label: t('plaza.compose.textStep') },
          ]}
          value={step}
          onChange={setStep}
        />
      </ContentColumn>
      {step === 'birds' ? birdsStep : textStep}
      {isRulesSheetOpen && (
        <RulesSheet
          onSubmit={submitShare}
          onDismiss={() => (submittedShare ? onSubmitted(submittedShare) : setIsRulesSheetOpen(false))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  total: { flexGrow: 1 },
});
