import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../../theme/spacing";
import { selectedMixKeyAtom } from "../atoms";
import { useEditMixLibrary } from "../hooks/useEditMixLibrary";
import { MIX_KEYS, selectMix } from "../services/mixLibrary";
import { ChoiceChips } from "./ChoiceChips";

export function MixPicker() {
  const { t } = useTranslation();
  const selectedKey = useAtomValue(selectedMixKeyAtom);
  const editMixLibrary = useEditMixLibrary();

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <ChoiceChips
        accessibilityLabel={t("sound.mixLabel")}
        options={MIX_KEYS}
        value={selectedKey}
        getLabel={(key) => t(`sound.mixes.${key}`)}
        onSelect={(key) => editMixLibrary((library) => selectMix(library, key))}
        style={styles.chips}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.md, marginVertical: -spacing.xxs },
  chips: { flexWrap: "nowrap", paddingHorizontal: spacing.md },
});
