import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { IconButton } from 'app/components/common/IconButton';
import { ModalPanel } from 'app/components/common/ModalPanel';
import { Separator } from 'app/components/common/Separator';
import { BAR_MAX_FONT_SCALE, SPACING } from 'app/theme/metrics';

interface SheetProps {
  readonly visible: boolean;
  readonly title: string;
  readonly onClose: () => void;
  readonly onHidden?: () => void;
  /** Scrolls, and runs edge to edge. */
  readonly children: ReactNode;
  /** Stays visible under the scrolling content. */
  readonly footer?: ReactNode;
}

export function Sheet({ title, children, footer, ...panelProps }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalPanel label={title} position="bottom" {...panelProps}>
      <View style={styles.header}>
        <AppText
          role="heading"
          size="body"
          font="bold"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.close')}
          onPress={panelProps.onClose}
        />
      </View>
      <Separator />
      <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
      {footer !== undefined && (
        <>
          <Separator />
          <View style={styles.footer}>{footer}</View>
        </>
      )}
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingLeft: SPACING.lg },
  title: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
