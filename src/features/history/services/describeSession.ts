import type { LocalDate } from "@hapjang/contracts/primitives";
import type { BowSession, PracticeSession } from "@hapjang/contracts/sessions";
import { compact } from "es-toolkit/array";
import type { TFunction } from "i18next";

import { splitBowsByDate } from "../../../core/records/sessionDates";
import { formatDurationWithUnits } from "./durationText";

interface SessionDescription {
  title: string;
  details: string[];
}

function describeBowSession(
  session: BowSession,
  date: LocalDate,
  t: TFunction,
): SessionDescription {
  const { count, target } = session;
  const shares = splitBowsByDate(session);
  const overnightShare = shares.length > 1 && shares.find((share) => share.date === date);
  return {
    title: overnightShare
      ? t("history.row.overnightShare", { share: overnightShare.bowCount, total: count })
      : t("common.bowCount", { count }),
    details: compact([
      formatDurationWithUnits(session.durationSec, t),
      overnightShare === shares[0] && t("history.row.overnight"),
      count >= target && t("history.row.targetReached"),
      session.source === "edited" && t("history.row.edited"),
    ]),
  };
}

/** Returns the text of the row that lists `session` under `date`. */
export function describeSession(
  session: PracticeSession,
  date: LocalDate,
  t: TFunction,
): SessionDescription {
  if (session.kind === "bow") {
    return describeBowSession(session, date, t);
  }
  return {
    title: t("history.row.meditation", { duration: formatDurationWithUnits(session.actualSec, t) }),
    details: [t(session.completed ? "history.row.completed" : "history.row.endedEarly")],
  };
}
