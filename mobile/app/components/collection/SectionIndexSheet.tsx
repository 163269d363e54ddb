import { Fragment, type ReactElement, useRef } from 'react';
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
  /** Called after the sheet has closed: closing returns the focus to the list, which would scroll it again. */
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
  const selectedIndex = useRef<number | null>(null);

  function selectSection(sectionIndex: number): void {
    selectedIndex.current = sectionIndex;
    sheetProps.onClose();
  }

  function reportSelection(): void {
    if (selectedIndex.current !== null) onSelect(selectedIndex.current);
    selectedIndex.current = null;
  }

  return (
    <Sheet title={t('collection.index')} onHidden={reportSelection} {...sheetProps}>
      {sections.map((section, sectionIndex) => {
        const { title, total, isComplete } = describeSection(section, language, t);
        return (
          <Fragment key={section.key}>
            {sectionIndex > 0 && <Separator inset={SPACING.lg} />}
            <ListRow
              label={title}
              value={total}
              accessory={isComplete ? <Icon name="check-decagram" size={20} color="success" /> : undefined}
              onPress={() => selectSection(sectionIndex)}
            />
          </Fragment>
        );
      })}
    </Sheet>
  );
}
