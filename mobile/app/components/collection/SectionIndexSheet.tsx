import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSection } from 'app/components/collection/describeSection';
import { Icon } from 'app/components/common/Icon';
import { ListRow } from 'app/components/common/ListRow';
import { Separator } from 'app/components/common/Separator';
import { Sheet } from 'app/components/common/Sheet';
import type { CollectionSection } from 'app/domain/collection';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';

interface SectionIndexSheetProps {
  readonly visible: boolean;
  readonly sections: readonly CollectionSection[];
  readonly onSelect: (sectionIndex: number) => void;
  readonly onClose: () => void;
}

export function SectionIndexSheet({
  sections,
  onSelect,
  ...sheetProps
}: SectionIndexSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Sheet title={t('collection.index')} {...sheetProps}>
      {sections.map((section, sectionIndex) => {
        const { title, total, isComplete } = describeSection(section, language, t);
        return (
          <Fragment key={section.key}>
            {sectionIndex > 0 && <Separator inset={SPACING.lg} />}
            <ListRow
              label={title}
              value={total}
              accessory={isComplete ? <Icon name="check-decagram" size={20} color="success" /> : undefined}
              onPress={() => onSelect(sectionIndex)}
            />
          </Fragment>
        );
      })}
    </Sheet>
  );
}
