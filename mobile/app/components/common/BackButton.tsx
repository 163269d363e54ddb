import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from 'app/components/common/IconButton';
import { useStackNavigation } from 'app/navigation/routes';

/** Renders nothing on the first screen of a stack. */
export function BackButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  if (isFirstRoute) return null;

  function closeScreen(): void {
    // The second press of a double tap arrives during the transition and would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <IconButton icon="chevron-left" size={32} label={t('common.back')} onPress={closeScreen} />;
}
