import { useIsFocused } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { markBadgesRevealedAtom, unrevealedBadgeKeysAtom } from "../../../atoms/badgeAtoms";
import { BadgeIcon } from "../../../components/BadgeIcon";
import { MedalCelebration } from "../../../components/MedalCelebration";
import { joinPhrases } from "../../../core/i18n/joinPhrases";
import { useTrySave } from "../../../hooks/useTrySave";
import { spacing } from "../../../theme/spacing";

const GRID_WIDTH = 272;
const MAX_MEDAL_SIZE = 176;
const MAX_LISTED_NAME_COUNT = 8;

/** Reveals all new badges together. It waits for its screen's focus, so it interrupts no form. */
export function BadgeReveal() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const trySave = useTrySave();
  const markBadgesRevealed = useSetAtom(markBadgesRevealedAtom);
  const newKeys = useAtomValue(unrevealedBadgeKeysAtom);
  const [firstKey] = newKeys;
  if (!firstKey || !isFocused) {
    return null;
  }

  const nameList = joinPhrases(newKeys.map((key) => t(`badges.names.${key}`)));
  const summary =
    newKeys.length <= MAX_LISTED_NAME_COUNT ? nameList : t("badges.reveal.manyMessage");
  const isSingle = newKeys.length === 1;
  const columnCount = Math.ceil(Math.sqrt(newKeys.length));
  const medalSize = Math.min(MAX_MEDAL_SIZE, Math.floor(GRID_WIDTH / columnCount) - spacing.xs);

  return (
    <MedalCelebration
      overline={t("badges.reveal.heading", { count: newKeys.length })}
      title={isSingle ? t(`badges.names.${firstKey}`) : t("badges.reveal.severalTitle")}
      message={isSingle ? t(`badges.meanings.${firstKey}`) : summary}
      onDismiss={() => trySave(markBadgesRevealed(newKeys))}
    >
      <View style={styles.grid}>
        {newKeys.map((key) => (
          <BadgeIcon key={key} badgeKey={key} size={medalSize} />
        ))}
      </View>
    </MedalCelebration>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: GRID_WIDTH,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
