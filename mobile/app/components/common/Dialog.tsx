import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { Button, type ButtonProps } from 'app/components/common/Button';
import { ModalPanel } from 'app/components/common/ModalPanel';
import { SPACING } from 'app/theme/metrics';

interface DialogProps {
  readonly visible: boolean;
  readonly title: string;
  readonly message?: string;
  /** The action to confirm. Without one, the dialog has a single Close button. */
  readonly action?: ButtonProps;
  /** Why the action failed. */
  readonly errorMessage?: string | null;
  readonly onClose: () => void;
  readonly onHidden?: () => void;
  readonly children?: ReactNode;
}

export function Dialog({
  title,
  message,
  action,
  errorMessage,
  children,
  ...panelProps
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalPanel label={title} position="center" {...panelProps}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText role="heading" size="body" font="bold">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText size="subhead" color="secondaryText">
            {message}
          </AppText>
        )}
        {children}
      </ScrollView>
      {errorMessage ? (
        <View style={styles.error}>
          <Banner rounded tone="danger" message={errorMessage} />
        </View>
      ) : null}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={action ? t('common.cancel') : t('common.close')}
          disabled={action?.busy}
          onPress={panelProps.onClose}
          style={styles.button}
        />
        {action && <Button style={styles.button} {...action} />}
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, gap: SPACING.sm },
  error: { paddingHorizontal: 20, paddingBottom: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: 20, paddingTop: 0 },
  button: { flexGrow: 1, minWidth: 104, maxWidth: '100%' },
});
