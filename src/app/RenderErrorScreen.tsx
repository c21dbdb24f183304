import { useTranslation } from "react-i18next";

import { EmptyState } from "../components/EmptyState";
import { FallbackLayout } from "./FallbackLayout";
import { ThemeProviders } from "./ThemeProviders";

/** Has its own `ThemeProviders`, because the error boundary has unmounted the app's. */
export function RenderErrorScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ThemeProviders>
      <FallbackLayout>
        <EmptyState
          icon="weather-fog"
          title={t("common.renderError.title")}
          message={t("common.renderError.message")}
          action={{ label: t("common.renderError.retry"), onPress: onRetry }}
        />
      </FallbackLayout>
    </ThemeProviders>
  );
}
