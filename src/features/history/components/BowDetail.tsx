import type { BowSession } from "@hapjang/contracts/sessions";
import { round } from "es-toolkit/math";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "../../../components/NoticeBanner";
import { splitBowsByDate } from "../../../core/records/sessionDates";
import { useFormatters } from "../../../hooks/useFormatters";
import { formatClockDuration } from "../services/durationText";
import { CountEditor } from "./CountEditor";
import { HeartRateCard } from "./HeartRateCard";
import { StatusChip } from "./StatusChip";
import { SummaryCard } from "./SummaryCard";

export function BowDetail({ session }: { session: BowSession }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { count, target, durationSec, corrections } = session;
  const [firstShare, secondShare] = splitBowsByDate(session);
  const pace =
    count > 0
      ? {
          value: formatNumber(round(durationSec / count, 1)),
          unit: t("history.units.secondSymbol"),
        }
      : { value: "–" };

  return (
    <>
      <SummaryCard
        startedAt={session.startedAt}
        chips={
          <>
            {count >= target ? (
              <StatusChip
                icon="check"
                tone="bowing"
                label={t("history.bow.targetReached", { target })}
              />
            ) : (
              <StatusChip
                icon="flag-outline"
                tone="neutral"
                label={t("history.bow.target", { target })}
              />
            )}
            {session.source === "edited" && (
              <StatusChip icon="pencil-outline" tone="neutral" label={t("history.bow.edited")} />
            )}
          </>
        }
        stats={[
          { value: formatClockDuration(durationSec), label: t("history.bow.duration") },
          { ...pace, label: t("history.bow.pace") },
          {
            value: formatNumber(corrections),
            label: t("history.bow.corrections", { count: corrections }),
          },
        ]}
      >
        <CountEditor session={session} />
      </SummaryCard>
      {firstShare && secondShare && (
        <NoticeBanner
          icon="weather-night"
          tone="primary"
          message={t("history.bow.overnight", {
            firstCount: firstShare.bowCount,
            firstDate: formatDate(firstShare.date, "monthDay"),
            secondCount: secondShare.bowCount,
            secondDate: formatDate(secondShare.date, "monthDay"),
          })}
        />
      )}
      <HeartRateCard session={session} />
    </>
  );
}
