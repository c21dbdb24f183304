import { MAX_BOW_COUNT } from "@hapjang/contracts/limits";
import type { BowSession } from "@hapjang/contracts/sessions";
import { useAtomValue } from "jotai";
import { startTransition, useOptimistic, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { sessionRepositoryAtom } from "../../../atoms/recordAtoms";
import { AppIconButton } from "../../../components/AppIconButton";
import { SecondaryText } from "../../../components/SecondaryText";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTrySave } from "../../../hooks/useTrySave";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { useToneColors } from "../../../theme/tones";
import { CountDialog } from "./CountDialog";

/** Four digits do not fit between the buttons of a 320-point screen at the largest size. */
const MAX_LARGE_COUNT = 999;

/** The count between minus and plus buttons. Pressing the count opens a dialog to type it. */
export function CountEditor({ session }: { session: BowSession }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { color, backgroundColor } = useToneColors("primary");
  const sessionRepository = useAtomValue(sessionRepositoryAtom);
  const trySave = useTrySave();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // A press during a pending write steps from the pending count, so quick presses all count.
  const [count, setOptimisticCount] = useOptimistic(session.count);

  function saveCount(nextCount: number) {
    return sessionRepository.updateBowCount(session.id, nextCount);
  }

  function stepCount(step: number) {
    startTransition(async () => {
      setOptimisticCount(count + step);
      await trySave(saveCount(count + step));
    });
  }

  return (
    <View style={styles.editor}>
      <AppIconButton
        icon="minus"
        iconColor={color}
        containerColor={backgroundColor}
        accessibilityLabel={t("history.bow.decrement")}
        disabled={count === 0}
        onPress={() => stepCount(-1)}
      />
      <TouchableRipple
        borderless
        role="button"
        aria-live="polite"
        accessibilityHint={t("history.bow.editCount")}
        onPress={() => setIsDialogOpen(true)}
        style={styles.countButton}
      >
        <>
          <Text
            variant={count > MAX_LARGE_COUNT ? "displayMedium" : "displayLarge"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(count)}
          </Text>
          <SecondaryText variant="labelSmall" style={styles.hint}>
            {t("history.bow.typeHint")}
          </SecondaryText>
        </>
      </TouchableRipple>
      <AppIconButton
        icon="plus"
        iconColor={color}
        containerColor={backgroundColor}
        accessibilityLabel={t("history.bow.increment")}
        disabled={count === MAX_BOW_COUNT}
        onPress={() => stepCount(1)}
      />
      {isDialogOpen && (
        <CountDialog
          initialCount={count}
          onSave={saveCount}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  countButton: {
    flex: 1,
    maxWidth: 176,
    minHeight: 112,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: spacing.md,
    borderRadius: cornerRadius.card,
  },
  hint: { marginTop: -spacing.xxs },
});
