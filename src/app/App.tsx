import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as JotaiProvider } from "jotai";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { deviceServicesAtom } from "../atoms/deviceAtoms";
import { i18nAtom } from "../atoms/preferenceAtoms";
import { queryClientAtom } from "../atoms/queryClientAtom";
import type { AppStore } from "../atoms/serviceAtoms";
import { ModalBackground } from "../components/ModalPortal";
import {
  type PlatformComponents,
  PlatformComponentsContext,
} from "../components/PlatformComponents";
import { StackNavigator } from "../navigation/StackNavigator";
import { DatabaseGate } from "./DatabaseGate";
import { ErrorBoundary } from "./ErrorBoundary";
import { ThemeProviders } from "./ThemeProviders";

interface AppProps {
  store: AppStore;
  components: PlatformComponents;
}

export function App({ store, components }: AppProps) {
  return (
    <JotaiProvider store={store}>
      <I18nextProvider i18n={store.get(i18nAtom)}>
        <QueryClientProvider client={store.get(queryClientAtom)}>
          <PlatformComponentsContext value={components}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                {/* Outside the theme, whose portal host renders the dialogs. */}
                <ErrorBoundary reportError={store.get(deviceServicesAtom).reportError}>
                  <ThemeProviders>
                    <DatabaseGate>
                      <ModalBackground>
                        <StackNavigator />
                      </ModalBackground>
                    </DatabaseGate>
                  </ThemeProviders>
                </ErrorBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </PlatformComponentsContext>
        </QueryClientProvider>
      </I18nextProvider>
    </JotaiProvider>
  );
}
