import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { Article } from 'app/components/settings/Article';
import type { ScreenProps } from 'app/navigation/routes';

export function HelpArticleScreen({ route }: ScreenProps<'HelpArticle'>): ReactElement {
  const { t } = useTranslation();
  const { title, sections } = t(`help.${route.params.topic}`, { returnObjects: true });
  return (
    <Screen title={title}>
      <ScrollContent tabIndex={0}>
        <Article sections={sections} />
      </ScrollContent>
    </Screen>
  );
}
