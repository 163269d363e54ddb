import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from 'app/components/common/AppText';
import { Dialog } from 'app/components/common/Dialog';
import { ListRow } from 'app/components/common/ListRow';
import { ListSection } from 'app/components/common/ListSection';
import { useServices } from 'app/services';

/** `contact` is an e-mail address or an HTTPS URL. */
export function FeedbackSection({ contact }: { readonly contact: string }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices().adapters;
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openContact(): void {
    const url = contact.startsWith('https://') ? contact : `mailto:${contact}`;
    device.openUrl(url).catch(() => setHasOpenFailed(true));
  }

  return (
    <>
      <ListSection title={t('settings.about.title')}>
        <ListRow
          icon="email-outline"
          label={t('settings.about.feedback')}
          description={contact}
          onPress={openContact}
        />
      </ListSection>
      <Dialog
        visible={hasOpenFailed}
        title={t('settings.about.feedback')}
        message={t('settings.about.feedbackFailed')}
        onClose={() => setHasOpenFailed(false)}
      >
        <AppText selectable font="system">
          {contact}
        </AppText>
      </Dialog>
    </>
  );
}
