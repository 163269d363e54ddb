import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { ListSection } from 'app/components/common/ListSection';
import { SPACING } from 'app/theme/metrics';

interface ArticleProps {
  readonly sections: readonly { readonly heading: string; readonly body: string }[];
}

export function Article({ sections }: ArticleProps): ReactElement {
  return (
    <ListSection>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" size="body" font="serif">
            {heading}
          </AppText>
          <AppText selectable size="subhead" color="secondaryText" style={styles.body}>
            {body}
          </AppText>
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  section: { padding: SPACING.lg, gap: 6 },
  body: { lineHeight: 24 },
});
