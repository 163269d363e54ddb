import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from 'app/components/common/Icon';
import { ListRow } from 'app/components/common/ListRow';
import { ListSection } from 'app/components/common/ListSection';
import { type HelpTopic, type LicenceTopic, useStackNavigation } from 'app/navigation/routes';

export function InformationSections(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function renderHelpRow(topic: HelpTopic, icon: IconName): ReactElement {
    return (
      <ListRow
        icon={icon}
        label={t(`help.${topic}.title`)}
        onPress={() => navigation.navigate('HelpArticle', { topic })}
      />
    );
  }

  function renderLicenceRow(topic: LicenceTopic, icon: IconName): ReactElement {
    return (
      <ListRow
        icon={icon}
        label={t(`licences.${topic}.title`)}
        onPress={() => navigation.navigate('Licences', { topic })}
      />
    );
  }

  return (
    <>
      <ListSection title={t('settings.helpSection')}>
        {renderHelpRow('recording', 'microphone-outline')}
        {renderHelpRow('scores', 'poll')}
        {renderHelpRow('limits', 'help-circle-outline')}
        {renderHelpRow('observation', 'leaf')}
      </ListSection>
      <ListSection title={t('settings.community.title')}>
        <ListRow
          icon="account-circle-outline"
          label={t('settings.community.account')}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon="text-box-check-outline"
          label={t('settings.community.rules')}
          onPress={() => navigation.navigate('Rules')}
        />
        {renderHelpRow('privacy', 'shield-lock-outline')}
      </ListSection>
      <ListSection title={t('settings.licencesSection')}>
        {renderLicenceRow('artwork', 'palette-outline')}
        {renderLicenceRow('model', 'waveform')}
        {renderLicenceRow('fonts', 'format-font')}
        {renderLicenceRow('data', 'book-open-outline')}
        {renderLicenceRow('libraries', 'code-tags')}
      </ListSection>
    </>
  );
}
