import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { databaseAtom, databaseStateAtom } from "../atoms/deviceAtoms";
import { EmptyState } from "../components/EmptyState";
import { Skeleton } from "../components/Skeleton";
import { FallbackLayout } from "./FallbackLayout";

const TODAY_CARD_HEIGHTS = [300, 88, 88, 152];

/** Renders `children` only after everything stored has loaded, so a failed read never looks empty. */
export function DatabaseGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const database = useAtomValue(databaseAtom);
  const { status } = useAtomValue(databaseStateAtom);

  if (status === "ready") {
    return children;
  }
  return (
    <FallbackLayout>
      {status === "loading" && <Skeleton cardHeights={TODAY_CARD_HEIGHTS} />}
      {status === "failed" && (
        <EmptyState
          icon="book-alert-outline"
          title={t("common.database.failedTitle")}
          message={t("common.database.failedMessage")}
          action={{ label: t("common.retry"), onPress: database.load }}
        />
      )}
      {status === "newerFormat" && (
        <EmptyState
          icon="update"
          title={t("common.database.newerFormatTitle")}
          message={t("common.database.newerFormatMessage")}
        />
      )}
    </FallbackLayout>
  );
}
