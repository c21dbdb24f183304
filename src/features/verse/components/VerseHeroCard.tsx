import type { LocalDate } from "@hapjang/contracts/primitives";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { DawnCard } from "../../../components/DawnCard";
import { SerifText } from "../../../components/SerifText";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { useDateLabel } from "../hooks/useDateLabel";
import { useVerse } from "../hooks/useVerse";
import { getVerse } from "../services/verseSchedule";

const RIDGE_HEIGHT = 80;
const GROUND_HEIGHT = 44;
/** Measured on the English text, which takes about as many lines as the Korean. */
const MAX_SHORT_VERSE_LENGTH = 140;
const FONT_SIZES = { short: 26, long: 22 };

export function VerseHeroCard({ date }: { date: LocalDate }) {
  const { text, citation } = useVerse(date);
  const dateLabel = useDateLabel(date, "weekdayMonthDay");
  const isShort = getVerse(date).en.text.length <= MAX_SHORT_VERSE_LENGTH;

  return (
    <DawnCard ridgeHeight={RIDGE_HEIGHT} groundHeight={GROUND_HEIGHT} style={styles.card}>
      <Text variant="bodyMedium" style={styles.skyText}>
        {dateLabel}
      </Text>
      <View style={styles.verse}>
        <SerifText
          selectable
          size={isShort ? FONT_SIZES.short : FONT_SIZES.long}
          style={styles.skyText}
        >
          {text}
        </SerifText>
      </View>
      <View style={styles.ground}>
        <Text variant="labelLarge" style={styles.citation}>
          {citation}
        </Text>
      </View>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 360, paddingTop: spacing.lg },
  skyText: { color: dawnColors.text, textAlign: "center", marginHorizontal: spacing.lg },
  // The bottom padding keeps white text off the pale horizon.
  verse: {
    flexGrow: 1,
    justifyContent: "center",
    paddingTop: spacing.lg,
    paddingBottom: RIDGE_HEIGHT + spacing.lg,
  },
  ground: {
    minHeight: GROUND_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: dawnColors.nearRidge,
  },
  citation: { color: dawnColors.gold, textAlign: "center" },
});
