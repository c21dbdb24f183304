import type { LocalDate } from "@hapjang/contracts/primitives";
import type { PracticeSession } from "@hapjang/contracts/sessions";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { joinPhrases } from "../../../core/i18n/joinPhrases";
import { getLocalDate, getLocalTime } from "../../../core/time/offsetDateTimes";
import { useFormatters } from "../../../hooks/useFormatters";
import { describeSession } from "../services/describeSession";

const APPEARANCE_BY_KIND = {
  bow: { icon: "hands-pray", tone: "bowing" },
  meditation: { icon: "meditation", tone: "meditation" },
} as const;

interface SessionRowProps {
  session: PracticeSession;
  /** The day under which the row is listed. */
  date: LocalDate;
}

export function SessionRow({ session, date }: SessionRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { title, details } = describeSession(session, date, t);
  const startText =
    getLocalDate(session.startedAt) === date
      ? formatTime(getLocalTime(session.startedAt))
      : t("history.row.previousDay");

  return (
    <ListRow
      {...APPEARANCE_BY_KIND[session.kind]}
      title={title}
      description={joinPhrases([startText, ...details])}
      onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
    />
  );
}
