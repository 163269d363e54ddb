import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryThumbnail } from 'app/components/collection/EntryThumbnail';
import { AppText } from 'app/components/common/AppText';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { getCardState } from 'app/domain/card';
import type { CollectionEntry } from 'app/domain/collection';
import { getCommonName, type SpeciesId } from 'app/domain/species';
import { formatLocalDay } from 'app/domain/timestamp';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface SpeciesTileProps {
  readonly entry: CollectionEntry;
  readonly size: number;
  /** Captions a collected species with its first confirmation date instead of its scientific name. */
  readonly showsDate: boolean;
  readonly onPress: (speciesId: SpeciesId) => void;
}

export function SpeciesTile({ entry, size, showsDate, onPress }: SpeciesTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { species, card } = entry;
  const name = getCommonName(species, language);
  const state = getCardState(card);
  const date = showsDate && card ? formatLocalDay(card.firstConfirmedAt, language) : null;

  return (
    <Touchable
      label={[name, t(`card.state.${state}`), date].filter(Boolean).join(', ')}
      onPress={() => onPress(species.id)}
      style={{ width: size }}
    >
      <EntryThumbnail entry={entry} size={size} />
      {state === 'restored' && (
        <View style={styles.lock}>
          <Icon name="lock-outline" size={14} color="secondaryInk" />
        </View>
      )}
      <AppText
        centered
        size="footnote"
        font="serif"
        color={card ? 'text' : 'secondaryText'}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText
        centered
        size={date ? 'caption2' : 'caption1'}
        font={date ? 'regular' : 'scientific'}
        color="secondaryText"
        style={styles.caption}
      >
        {date ?? (name === species.scientificName ? null : species.scientificName)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  lock: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: 3,
    borderRadius: 10,
    backgroundColor: palette.paper,
  },
  name: { marginTop: 6 },
  caption: { lineHeight: 15 },
}));
