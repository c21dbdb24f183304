import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { EmptyState } from "../../../components/EmptyState";
import { Skeleton } from "../../../components/Skeleton";
import { hasErrorCode } from "../../../core/api/ApiError";
import { getErrorMessageKey } from "../../../core/api/getErrorMessageKey";

interface QueryPlaceholderProps {
  error: Error | null;
  failedTitle: string;
  skeletonCardHeights: number[];
  onRetry(): void;
}

/** Shows why a query has no data: offline, loading, signed out or failed. */
export function QueryPlaceholder({
  error,
  failedTitle,
  skeletonCardHeights,
  onRetry,
}: QueryPlaceholderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAtomValue(isOnlineAtom);

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t("groups.offline.title")}
        message={t("groups.offline.message")}
      />
    );
  }
  if (!error) {
    return <Skeleton cardHeights={skeletonCardHeights} />;
  }
  if (hasErrorCode(error, "unauthenticated")) {
    return (
      <EmptyState
        icon="account-outline"
        title={t("groups.signedOut.title")}
        message={t("groups.signedOut.message")}
        action={{
          label: t("groups.signedOut.action"),
          onPress: () => navigation.navigate("Account", { closeAfterSignIn: true }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={failedTitle}
      message={t(getErrorMessageKey(error))}
      action={{ label: t("common.retry"), onPress: () => onRetry() }}
    />
  );
}
