import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { CardActions } from 'app/components/card/CardActions';
import { ConfirmationRecord } from 'app/components/card/ConfirmationRecord';
import { NoteEditor } from 'app/components/card/NoteEditor';
import { SpeciesPlate } from 'app/components/card/SpeciesPlate';
import { useIsKeyboardVisible } from 'app/components/card/useIsKeyboardVisible';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { ListRow } from 'app/components/common/ListRow';
import { ListSection } from 'app/components/common/ListSection';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { type CardSummary, getCardState } from 'app/domain/card';
import type { Species } from 'app/domain/species';
import { useStackNavigation } from 'app/navigation/routes';
import { BAR_MAX_FONT_SCALE, SPACING } from 'app/theme/metrics';

interface CardViewProps {
  readonly species: Species;
  readonly card: CardSummary;
  readonly onDelete: () => void;
}

export function CardView({ species, card, onDelete }: CardViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState<number>();
  const [noteTop, setNoteTop] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  // The keyboard shrinks the viewport. The editor is never taller than it, so the caret stays in view.
  useEffect(() => {
    if (isKeyboardVisible && navigation.isFocused()) scrollViewRef.current?.scrollTo({ y: noteTop });
  }, [isKeyboardVisible, navigation, noteTop, viewportHeight]);

  function startMove(): void {
    navigation.navigate('GardenTab', {
      screen: 'Garden',
      params: { movingSpeciesId: species.id },
      pop: true,
    });
  }

  return (
    <Screen
      title={t('card.title')}
      headerRight={
        isKeyboardVisible && (
          <Button
            variant="plain"
            label={t('common.done')}
            maxFontScale={BAR_MAX_FONT_SCALE}
            onPress={() => Keyboard.dismiss()}
          />
        )
      }
      footer={!isKeyboardVisible && <CardActions card={card} onDelete={onDelete} />}
    >
      <ScrollContent
        ref={scrollViewRef}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <SpeciesPlate species={species} state={getCardState(card)} />
        {!card.unlocked && <Banner tone="warning" icon="lock-outline" message={t('card.restoredNotice')} />}
        <ConfirmationRecord card={card} />
        <View onLayout={(event) => setNoteTop(event.nativeEvent.layout.y)}>
          <NoteEditor speciesId={species.id} maxHeight={isKeyboardVisible ? viewportHeight : undefined} />
        </View>
        <ListSection>
          <ListRow
            label={t('card.move')}
            value={t('card.gardenPage', { page: card.gardenPage + 1 })}
            onPress={startMove}
          />
        </ListSection>
        <AppText size="footnote" color="secondaryText" style={styles.disclaimer}>
          {t('card.disclaimer')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ disclaimer: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg } });
