import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { dayStatsAtom } from "../../../atoms/recordAtoms";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { spacing } from "../../../theme/spacing";
import { AddSessionButton } from "../components/AddSessionButton";
import { CalendarView } from "../components/CalendarView";
import { ListView } from "../components/ListView";
import { TrendsView } from "../components/TrendsView";

const VIEW_NAMES = ["calendar", "list", "trends"] as const;
type ViewName = (typeof VIEW_NAMES)[number];

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAtomValue(todayAtom);
  const hasSessions = useAtomValue(dayStatsAtom).length > 0;
  const [viewName, setViewName] = useState<ViewName>("calendar");

  if (!hasSessions) {
    return (
      <Screen title={t("common.tabs.History")}>
        <EmptyState
          icon="calendar-month-outline"
          title={t("history.empty.title")}
          message={t("history.empty.message")}
          action={{ label: t("history.empty.action"), onPress: () => navigation.navigate("Guide") }}
        />
        <AddSessionButton date={today} />
      </Screen>
    );
  }
  return (
    <Screen title={t("common.tabs.History")} isScrollable={false}>
      <View style={styles.switcher}>
        <SegmentedControl
          accessibilityLabel={t("history.viewLabel")}
          options={VIEW_NAMES}
          value={viewName}
          getLabel={(option) => t(`history.views.${option}`)}
          onChange={setViewName}
        />
      </View>
      {viewName === "calendar" && <CalendarView />}
      {viewName === "list" && <ListView />}
      {viewName === "trends" && <TrendsView />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
