import type { LocalDate } from "@hapjang/contracts/primitives";
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { identity } from "es-toolkit/function";
import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/spacing";
import { sessionDatesAtom } from "../atoms";
import { DaySessions } from "./DaySessions";

/** By default FlashList holds its position, which would hide a new day above the first row. */
const POSITION_OPTIONS = { disabled: true };

function renderDay({ item: date }: ListRenderItemInfo<LocalDate>) {
  return (
    <View style={styles.day}>
      <DaySessions date={date} />
    </View>
  );
}

export function ListView() {
  const dates = useAtomValue(sessionDatesAtom);
  return (
    <FlashList
      data={dates}
      keyExtractor={identity}
      renderItem={renderDay}
      maintainVisibleContentPosition={POSITION_OPTIONS}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.md, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
});
