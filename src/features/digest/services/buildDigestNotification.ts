import { compact } from "es-toolkit/array";
import type { TFunction } from "i18next";

import type { LocalNotification } from "../../../core/platform/Notifications";
import type { DigestState } from "./digestState";

export const DIGEST_NOTIFICATION_ID = "digest";

export interface LocalOnlyCounts {
  localRecordCount: number;
  localBadgeCount: number;
}

function describePractice({ bowCount, meditationSec }: DigestState, t: TFunction): string {
  const meditationMin = Math.floor(meditationSec / 60);
  const totals = compact([
    bowCount > 0 && t("common.bowCount", { count: bowCount }),
    meditationMin > 0 && t("digest.meditationMinutes", { count: meditationMin }),
    meditationMin === 0 &&
      meditationSec > 0 &&
      t("digest.meditationSeconds", { count: meditationSec }),
  ]);
  return totals.length > 0
    ? t("digest.practice", { totals: totals.join(t("digest.conjunction")) })
    : "";
}

function describeLocalOnlyCounts(
  { localRecordCount, localBadgeCount }: LocalOnlyCounts,
  t: TFunction,
): string {
  return t("digest.localOnly", {
    records: t("account.summary.recordCount", { count: localRecordCount }),
    badges: t("account.summary.badgeCount", { count: localBadgeCount }),
  });
}

/** `localOnlyCounts` is `null` for a signed-in user. */
export function buildDigestNotification(
  state: DigestState,
  localOnlyCounts: LocalOnlyCounts | null,
  t: TFunction,
): LocalNotification {
  return {
    id: DIGEST_NOTIFICATION_ID,
    channel: { id: "digest", name: t("digest.name"), hasSound: false },
    title: t("digest.title"),
    body: compact([
      describePractice(state, t),
      localOnlyCounts && describeLocalOnlyCounts(localOnlyCounts, t),
    ]).join("\n"),
    destination: { screen: localOnlyCounts ? "Account" : "History" },
  };
}
