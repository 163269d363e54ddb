import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from 'app/components/common/AppText';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { ListRow } from 'app/components/common/ListRow';
import { Screen } from 'app/components/common/Screen';
import { Separator } from 'app/components/common/Separator';
import { Sheet } from 'app/components/common/Sheet';
import { Article } from 'app/components/settings/Article';
import { type LicenceEntry, listLicenceEntries } from 'app/components/settings/licenceEntries';
import type { ScreenProps } from 'app/navigation/routes';
import { useServices } from 'app/services';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

export function LicencesScreen({ route }: ScreenProps<'Licences'>): ReactElement {
  const { topic } = route.params;
  const { t } = useTranslation();
  const { assets } = useServices();
  const styles = useStyles();
  const { title, sections } = t(`licences.${topic}`, { returnObjects: true });
  const entries = useMemo(() => listLicenceEntries(topic, assets), [topic, assets]);
  const [selectedEntry, setSelectedEntry] = useState<LicenceEntry | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openEntry(entry: LicenceEntry): void {
    setSelectedEntry(entry);
    setIsSheetVisible(true);
  }

  return (
    <Screen title={title}>
      <FlashList
        tabIndex={0}
        data={entries}
        ListHeaderComponent={
          <ContentColumn style={styles.header}>
            <Article sections={sections} />
          </ContentColumn>
        }
        renderItem={({ item, index }) => (
          <ContentColumn style={styles.row}>
            <Separator inset={index === 0 ? 0 : SPACING.lg} />
            <ListRow label={item.title} description={item.subtitle} onPress={() => openEntry(item)} />
          </ContentColumn>
        )}
      />
      {selectedEntry && (
        <Sheet visible={isSheetVisible} title={selectedEntry.title} onClose={() => setIsSheetVisible(false)}>
          {/* One view per paragraph: iOS draws nothing for a text view taller than its texture limit. */}
          {selectedEntry.text.split(/\n\s*\n/).map((paragraph, index) => (
            <AppText key={index} selectable size="footnote" font="system" style={styles.paragraph}>
              {paragraph.replace(/\s+/g, ' ').trim()}
            </AppText>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { paddingBottom: SPACING.xl },
  row: { backgroundColor: palette.surface },
  paragraph: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
