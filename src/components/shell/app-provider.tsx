import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { PALETTES, type ColorScheme } from '../../geometry/scene/palette';
import type { Services } from '../../store/services/services';
import { useAppFonts } from '../ui/fonts';
import { ThemeProvider } from '../ui/theme';
import { ResourcesContext, ServicesContext, usePreferences } from './app-context';
import { RecoveryBoundary } from './recovery-boundary';
import { useAppResources } from './use-app-resources';

interface AppProviderProps {
  readonly services: Services;
  readonly children: ReactNode;
}

/**
 * Provides the services, the resources and the theme. The outer boundary catches a failed launch.
 * The inner one catches a failed screen, so the library and its unsaved drawings survive it.
 */
export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider scheme={useSystemScheme()}>
          <RecoveryBoundary onError={hideSplashScreen}>
            <ResourcesProvider services={services}>
              <PreferredThemeProvider>
                <RecoveryBoundary>{children}</RecoveryBoundary>
              </PreferredThemeProvider>
            </ResourcesProvider>
          </RecoveryBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function ResourcesProvider({ services, children }: AppProviderProps): ReactElement | null {
  const resources = useAppResources(services);
  const isReady = useAppFonts() && resources !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <ResourcesContext value={resources}>{children}</ResourcesContext>
    </ServicesContext>
  );
}

function PreferredThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const systemScheme = useSystemScheme();
  const scheme = usePreferences(({ theme }) => (theme === 'system' ? systemScheme : theme));
  useEffect(() => {
    // The root view shows behind the screens during a rotation.
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}

function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}
