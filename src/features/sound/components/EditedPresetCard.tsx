import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { AppButton } from "../../../components/AppButton";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { spacing } from "../../../theme/spacing";
import { isEditedPresetAtom, mixStoreAtom, selectedMixKeyAtom } from "../atoms";
import { useEditMixLibrary } from "../hooks/useEditMixLibrary";
import { type MixLibrary, resetSelectedPreset, saveAsCustomMix } from "../services/mixLibrary";

export function EditedPresetCard() {
  const { t } = useTranslation();
  const isEditedPreset = useAtomValue(isEditedPresetAtom);
  const mixKey = useAtomValue(selectedMixKeyAtom);
  const mixStore = useAtomValue(mixStoreAtom);
  const editMixLibrary = useEditMixLibrary();
  const showSnackbar = useSetAtom(snackbarAtom);
  const name = t(`sound.mixes.${mixKey}`);

  async function editWithUndo(
    getNextLibrary: (library: MixLibrary) => MixLibrary,
    message: string,
  ) {
    const previousLibrary = mixStore.getState();
    if (await editMixLibrary(getNextLibrary)) {
      showSnackbar({
        message,
        action: { label: t("common.undo"), onPress: () => editMixLibrary(() => previousLibrary) },
      });
    }
  }

  if (!isEditedPreset) {
    return null;
  }
  return (
    <OutlinedCard contentStyle={styles.content}>
      <Text variant="bodyMedium">{t("sound.edited.message", { name })}</Text>
      <View style={styles.actions}>
        <AppButton
          onPress={() => editWithUndo(resetSelectedPreset, t("sound.edited.wasReset", { name }))}
        >
          {t("sound.edited.reset")}
        </AppButton>
        <AppButton
          mode="contained-tonal"
          onPress={() => editWithUndo(saveAsCustomMix, t("sound.edited.wasSaved"))}
        >
          {t("sound.edited.save")}
        </AppButton>
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.xs },
});
