import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { SPACING } from 'app/theme/metrics';

interface ScrollContentProps extends ScrollViewProps {
  /** Adds margins and gaps for text and forms. Lists run edge to edge without them. */
  readonly padded?: boolean;
  readonly ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen. Its controls stay tappable while the keyboard is open. */
export function ScrollContent({
  padded = false,
  children,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <ContentColumn style={[styles.column, padded && styles.padded]}>{children}</ContentColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { flexGrow: 1, paddingBottom: SPACING.xl },
  padded: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg, gap: SPACING.lg },
});
