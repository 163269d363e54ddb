import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CommunityProvider } from 'app/community/CommunityProvider';
import { FatalError } from 'app/components/common/FatalError';
import { ToastProvider } from 'app/components/common/Toast';
import { createCatalogue } from 'app/domain/catalogue';
import { getDefaultLanguage } from 'app/domain/language';
import { ListeningProvider } from 'app/listening/ListeningProvider';
import { LanguageProvider } from 'app/locales/LanguageProvider';
import { type Services, ServicesContext, useServices } from 'app/services';
import { StorageProvider, useIsNewDatabase } from 'app/storage/StorageProvider';
import { useUnlockedSpeciesIds } from 'app/storage/useGarden';
import { useSettings, useUpdateSettings } from 'app/storage/useSettings';

export type AppProps = Omit<Services, 'catalogue'>;

interface ParentProps {
  readonly children: ReactNode;
}

export function AppProviders({ adapters, assets, config, children }: AppProps & ParentProps): ReactElement {
  const services = useMemo(
    () => ({ adapters, assets, config, catalogue: createCatalogue(assets.catalogue) }),
    [adapters, assets, config],
  );
  // Fonts load while the database opens. After a font error the app runs in the system font.
  const [areFontsLoaded, fontError] = useFonts(assets.fonts);
  const canRenderText = areFontsLoaded || fontError !== null;

  function renderDatabaseError(retry: () => void): ReactElement {
    return (
      <SplashGate isOpen={canRenderText}>
        <LanguageProvider language={getDefaultLanguage(adapters.device.getLanguageCode())}>
          <FatalError cause="databaseError" onRetry={retry} />
        </LanguageProvider>
      </SplashGate>
    );
  }

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <StorageProvider renderError={renderDatabaseError}>
            <SplashGate isOpen={canRenderText}>
              <FeatureProviders>{children}</FeatureProviders>
            </SplashGate>
          </StorageProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Replaces the splash screen with `children` once `isOpen` is true. */
function SplashGate({ isOpen, children }: ParentProps & { readonly isOpen: boolean }): ReactNode {
  const { device } = useServices().adapters;
  useEffect(() => {
    if (isOpen) device.hideSplashScreen();
  }, [device, isOpen]);
  return isOpen ? children : null;
}

/** Connects storage to the features. The community code receives species ids here and imports no storage. */
function FeatureProviders({ children }: ParentProps): ReactElement {
  const { language } = useSettings();
  const updateSettings = useUpdateSettings();
  const isNewDatabase = useIsNewDatabase();
  const unlockedSpeciesIds = useUnlockedSpeciesIds();

  const saveRulesAcceptedVersion = useCallback(
    // The rules are accepted again for every share, so a failed write has no effect on the user.
    (rulesAcceptedVersion: number) => void updateSettings({ rulesAcceptedVersion }).catch(() => undefined),
    [updateSettings],
  );

  return (
    <LanguageProvider language={language}>
      <ToastProvider>
        <CommunityProvider
          isNewInstall={isNewDatabase}
          shareableSpeciesIds={unlockedSpeciesIds}
          onRulesAccepted={saveRulesAcceptedVersion}
        >
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <FatalError cause="unexpectedError" onRetry={resetErrorBoundary} />
            )}
          >
            <ListeningProvider>{children}</ListeningProvider>
          </ErrorBoundary>
        </CommunityProvider>
      </ToastProvider>
    </LanguageProvider>
  );
}
