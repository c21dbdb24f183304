import { renderAsync } from "@testing-library/react-native";
import { Provider as JotaiProvider } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import { fakeComponents } from "../../dev/fakes/fakeComponents";
import { ThemeProviders } from "../../src/app/ThemeProviders";
import { i18nAtom } from "../../src/atoms/preferenceAtoms";
import { PlatformComponentsContext } from "../../src/components/PlatformComponents";
import { startTestApp } from "./startTestApp";

/** Renders `element` alone, with the app's store, translations and theme. */
export async function renderComponent(element: ReactElement) {
  const { store } = await startTestApp();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <JotaiProvider store={store}>
        <I18nextProvider i18n={store.get(i18nAtom)}>
          <PlatformComponentsContext value={fakeComponents}>
            <ThemeProviders>{children}</ThemeProviders>
          </PlatformComponentsContext>
        </I18nextProvider>
      </JotaiProvider>
    );
  }

  await renderAsync(element, { wrapper: Providers });
}
