import { useAtomValue } from "jotai";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../../theme/spacing";
import { isEditedPresetAtom, selectedMixKeyAtom } from "../atoms";
import { useEditMixLibrary } from "../hooks/useEditMixLibrary";
import { MIX_KEYS, type MixKey, selectMix } from "../services/mixLibrary";
import { ChoiceChips } from "./ChoiceChips";

export function MixPicker() {
  const { t } = useTranslation();
  const selectedKey = useAtomValue(selectedMixKeyAtom);
  const isEditedPreset = useAtomValue(isEditedPresetAtom);
  const editMixLibrary = useEditMixLibrary();
  const scrollView = useRef<ScrollView>(null);
  const isNearEnd = MIX_KEYS.indexOf(selectedKey) >= MIX_KEYS.length / 2;

  const scrollToSelection = useCallback(() => {
    if (isNearEnd) {
      scrollView.current?.scrollToEnd();
    } else {
      scrollView.current?.scrollTo({ x: 0 });
    }
  }, [isNearEnd]);
  useEffect(scrollToSelection, [scrollToSelection]);

  function getLabel(key: MixKey): string {
    const name = t(`sound.mixes.${key}`);
    return isEditedPreset && key === selectedKey ? t("sound.edited.name", { name }) : name;
  }

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={scrollToSelection}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <ChoiceChips
        accessibilityLabel={t("sound.mixLabel")}
        options={MIX_KEYS}
        value={selectedKey}
        getLabel={getLabel}
        onSelect={(key) => editMixLibrary((library) => selectMix(library, key))}
        layout="row"
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.md, marginVertical: -spacing.xxs },
});
