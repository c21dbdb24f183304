import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { ListCard } from "../../../components/ListCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { SectionHeading } from "../../../components/SectionHeading";
import { SegmentedControl } from "../../../components/SegmentedControl";
import {
  BELL_INTERVAL_OPTIONS_MIN,
  CHIME_OPTIONS,
  type ChimeOption,
  END_REPEAT_OPTIONS,
} from "../../../models/soundMix";
import { spacing } from "../../../theme/spacing";
import { chimeSettingsAtom, soundPlayerAtom } from "../atoms";
import { useEditMixLibrary } from "../hooks/useEditMixLibrary";
import { editSelectedMix, type MixChanges } from "../services/mixLibrary";
import { ChoiceChips } from "./ChoiceChips";

export function ChimeSection() {
  const { t } = useTranslation();
  const { startChime, endChime, endRepeats, bellIntervalMin } = useAtomValue(chimeSettingsAtom);
  const soundPlayer = useAtomValue(soundPlayerAtom);
  const editMixLibrary = useEditMixLibrary();
  const editMix = (changes: MixChanges) =>
    editMixLibrary((library) => editSelectedMix(library, changes));
  const getChimeLabel = (option: ChimeOption) => t(`sound.chimes.${option}`);

  function selectChime(field: "startChime" | "endChime", option: ChimeOption) {
    void editMix({ [field]: option });
    if (option !== "off") {
      soundPlayer.auditionChime(option);
    }
  }

  return (
    <>
      <SectionHeading>{t("sound.sections.chimes")}</SectionHeading>
      <ListCard>
        <ChimeRow title={t("sound.startChime")} hint={t("sound.chimeHint")}>
          <ChoiceChips
            accessibilityLabel={t("sound.startChime")}
            options={CHIME_OPTIONS}
            value={startChime}
            getLabel={getChimeLabel}
            onSelect={(option) => selectChime("startChime", option)}
          />
        </ChimeRow>
        <ChimeRow
          title={t("sound.endChime")}
          hint={t(endChime === "off" ? "sound.endChimeOffHint" : "sound.chimeHint")}
        >
          <ChoiceChips
            accessibilityLabel={t("sound.endChime")}
            options={CHIME_OPTIONS}
            value={endChime}
            getLabel={getChimeLabel}
            onSelect={(option) => selectChime("endChime", option)}
          />
          {endChime !== "off" && (
            <SegmentedControl
              accessibilityLabel={t("sound.endRepeatsLabel")}
              options={END_REPEAT_OPTIONS}
              value={endRepeats}
              getLabel={(option) => t(`sound.endRepeats.${option}`)}
              onChange={(option) => editMix({ endRepeats: option })}
            />
          )}
        </ChimeRow>
        <ChimeRow title={t("sound.intervalBell")} hint={t("sound.intervalBellHint")}>
          <ChoiceChips
            accessibilityLabel={t("sound.intervalBell")}
            options={[null, ...BELL_INTERVAL_OPTIONS_MIN]}
            value={bellIntervalMin}
            getLabel={(minutes) =>
              minutes === null ? t("sound.off") : t("sound.minutes", { minutes })
            }
            onSelect={(minutes) => editMix({ bellIntervalMin: minutes })}
          />
        </ChimeRow>
      </ListCard>
    </>
  );
}

function ChimeRow({ title, hint, children }: { title: string; hint: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <View>
        <Text variant="titleSmall">{title}</Text>
        <SecondaryText>{hint}</SecondaryText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
