import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import type { Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';

/** A longer name uses a smaller size, so that it fits one line of a phone. */
const MAX_LARGE_TITLE_LENGTH = 9;

interface TitleProps {
  readonly name: string;
  /** One syllable for each character of `name`, separated by spaces. */
  readonly pinyin: string | null;
}

function Title({ name, pinyin }: TitleProps): ReactElement {
  const characters = Array.from(name);
  const syllables = pinyin?.split(' ') ?? [];
  const size = characters.length > MAX_LARGE_TITLE_LENGTH ? 'title3' : 'title1';

  if (syllables.length !== characters.length) {
    return (
      <AppText centered role="heading" size={size} font="serif" color="ink">
        {name}
      </AppText>
    );
  }
  return (
    <View accessible role="heading" aria-label={name} style={styles.line}>
      {characters.map((character, index) => (
        <View key={index} style={styles.annotatedCharacter}>
          <AppText size="caption1" color="secondaryInk">
            {syllables[index]}
          </AppText>
          <AppText size={size} font="serif" color="ink" style={styles.character}>
            {character}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The name in the interface language, then in the other language, then the scientific name. */
export function SpeciesNames({ species }: { readonly species: Species }): ReactElement {
  const isChinese = useLanguage() === 'zh';
  const { commonNameZh, commonNameJa, pinyin, scientificName } = species;
  const primaryName = isChinese ? commonNameZh : commonNameJa;
  const otherName = isChinese ? commonNameJa : [commonNameZh, pinyin].filter(Boolean).join(' ');

  return (
    <View>
      {primaryName === null ? (
        <AppText centered role="heading" size="title1" font="scientific" color="ink">
          {scientificName}
        </AppText>
      ) : (
        <Title name={primaryName} pinyin={isChinese ? pinyin : null} />
      )}
      <View style={[styles.line, styles.secondaryNames]}>
        {otherName ? (
          <AppText
            centered
            size="subhead"
            font="serif"
            color="secondaryInk"
            language={isChinese ? 'ja' : 'zh'}
          >
            {otherName}
          </AppText>
        ) : null}
        {primaryName !== null && (
          <AppText centered size="body" font="scientific" color="secondaryInk">
            {scientificName}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  secondaryNames: { alignItems: 'baseline', columnGap: SPACING.md },
  annotatedCharacter: { minWidth: 36, alignItems: 'center', paddingHorizontal: 2 },
  character: { marginTop: -3 },
});
