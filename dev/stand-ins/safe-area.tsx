import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { RouteContext } from '../../register-app';

const ROOT_LAYOUT_KEY = './_layout.tsx';

/** Expo Router reports zero insets in a browser. This gives the root layout the browser's own. */
export function provideBrowserInsets(routeContext: RouteContext): RouteContext {
  const layoutModule = routeContext<{ default: ComponentType }>(ROOT_LAYOUT_KEY);
  const RootLayout = layoutModule.default;
  function InsetRootLayout(): ReactElement {
    return (
      <SafeAreaProvider>
        <RootLayout />
      </SafeAreaProvider>
    );
  }
  const loadRoute = (key: string): unknown =>
    key === ROOT_LAYOUT_KEY ? { ...layoutModule, default: InsetRootLayout } : routeContext(key);
  return Object.assign(loadRoute, routeContext);
}
