import type { LocalDate } from "@hapjang/contracts/primitives";
import { useMappingHelper } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { recordsAtom } from "../../../atoms/recordAtoms";
import { ListCard } from "../../../components/ListCard";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SectionHeading } from "../../../components/SectionHeading";
import { findSessionsByDate } from "../../../core/records/findSessions";
import { spacing } from "../../../theme/spacing";
import { useFormatDay } from "../hooks/useFormatDay";
import { IconMessage } from "./IconMessage";
import { SessionRow } from "./SessionRow";

export function DaySessions({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { getMappingKey } = useMappingHelper();
  const isToday = date === useAtomValue(todayAtom);
  const sessions = findSessionsByDate(useAtomValue(recordsAtom), date);

  return (
    <View style={styles.section}>
      <SectionHeading>{formatDay(date)}</SectionHeading>
      {sessions.length > 0 ? (
        <ListCard>
          {sessions.map((session, index) => (
            <SessionRow key={getMappingKey(session.id, index)} session={session} date={date} />
          ))}
        </ListCard>
      ) : (
        <OutlinedCard>
          <IconMessage
            icon={isToday ? "weather-sunset" : "leaf"}
            message={t(
              isToday ? "history.calendar.noSessionsToday" : "history.calendar.noSessions",
            )}
          />
        </OutlinedCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
