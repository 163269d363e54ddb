import type { ReactElement } from 'react';
import { AppProviders, type AppProps } from 'app/AppProviders';
import { RootNavigator } from 'app/navigation/RootNavigator';

export function App(props: AppProps): ReactElement {
  return (
    <AppProviders {...props}>
      <RootNavigator />
    </AppProviders>
  );
}
