import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupSection } from 'app/components/backup/BackupSection';
import { Banner } from 'app/components/common/Banner';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { AppIdentity } from 'app/components/settings/AppIdentity';
import { FeedbackSection } from 'app/components/settings/FeedbackSection';
import { InformationSections } from 'app/components/settings/InformationSections';
import { PreferenceSections } from 'app/components/settings/PreferenceSections';
import type { Settings } from 'app/domain/settings';
import { useServices } from 'app/services';
import { useSettings, useUpdateSettings } from 'app/storage/useSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { feedbackContact } = useServices().config;
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveSettings(changes: Partial<Settings>): void {
    setHasSaveFailed(false);
    updateSettings(changes).catch(() => setHasSaveFailed(true));
  }

  return (
    <Screen title={t('settings.title')}>
      {hasSaveFailed && <Banner tone="danger" message={t('settings.saveFailed')} />}
      <ScrollContent>
        <PreferenceSections settings={settings} onChange={saveSettings} />
        <BackupSection />
        <InformationSections />
        {feedbackContact !== undefined && <FeedbackSection contact={feedbackContact} />}
        <AppIdentity />
      </ScrollContent>
    </Screen>
  );
}
