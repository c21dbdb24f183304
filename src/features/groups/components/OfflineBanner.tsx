import type { OffsetDateTime } from "@hapjang/contracts/primitives";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { isOnlineAtom, todayAtom } from "../../../atoms/deviceAtoms";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { getLocalDate, getLocalTime } from "../../../core/time/offsetDateTimes";
import { useFormatters } from "../../../hooks/useFormatters";

interface OfflineBannerProps {
  fetchedAt?: OffsetDateTime;
  onRetry(): void;
}

/** Labels cached data. It offers a retry when the phone has a network but the server failed. */
export function OfflineBanner({ fetchedAt, onRetry }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isOnline = useAtomValue(isOnlineAtom);
  const today = useAtomValue(todayAtom);

  function describeLastUpdate(dateTime: OffsetDateTime) {
    const date = getLocalDate(dateTime);
    const time = date === today ? formatTime(getLocalTime(dateTime)) : formatDate(date, "monthDay");
    return t("groups.offline.labelWithTime", { time });
  }

  return (
    <NoticeBanner
      icon="wifi-off"
      tone="neutral"
      message={fetchedAt ? describeLastUpdate(fetchedAt) : t("groups.offline.label")}
      action={isOnline ? { label: t("common.retry"), onPress: () => onRetry() } : undefined}
    />
  );
}
