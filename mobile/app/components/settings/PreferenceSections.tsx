import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListSection } from 'app/components/common/ListSection';
import { SegmentedControl } from 'app/components/common/SegmentedControl';
import { SwitchRow } from 'app/components/common/SwitchRow';
import { LANGUAGES } from 'app/domain/language';
import type { Settings } from 'app/domain/settings';
import { CHECKLISTS } from 'app/domain/species';
import { RESOURCES } from 'app/locales/resources';
import { SPACING } from 'app/theme/metrics';

// Each language is named in itself, so that a user can find theirs whichever is active.
const LANGUAGE_SEGMENTS = LANGUAGES.map((language) => ({
  value: language,
  label: RESOURCES[language].settings.language.name,
  language,
}));

interface PreferenceSectionsProps {
  readonly settings: Settings;
  readonly onChange: (changes: Partial<Settings>) => void;
}

export function PreferenceSections({ settings, onChange }: PreferenceSectionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListSection title={t('settings.language.title')}>
        <View style={styles.controlRow}>
          <SegmentedControl
            label={t('settings.language.title')}
            segments={LANGUAGE_SEGMENTS}
            value={settings.language}
            onChange={(language) => onChange({ language })}
          />
        </View>
      </ListSection>
      <ListSection title={t('settings.checklist.title')} footer={t('settings.checklist.footer')}>
        <View style={styles.controlRow}>
          <SegmentedControl
            label={t('settings.checklist.title')}
            segments={CHECKLISTS.map((value) => ({ value, label: t(`settings.checklist.${value}`) }))}
            value={settings.checklist}
            onChange={(checklist) => onChange({ checklist })}
          />
        </View>
      </ListSection>
      <ListSection title={t('settings.images.title')} footer={t('settings.images.footer')}>
        <SwitchRow
          icon="qrcode"
          label={t('settings.images.qrDefault')}
          value={settings.qrDefault}
          onChange={(qrDefault) => onChange({ qrDefault })}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  controlRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
