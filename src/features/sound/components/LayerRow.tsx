import { MAX_VOLUME } from "@hapjang/contracts/limits";
import Slider from "@react-native-community/slider";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { IconName } from "../../../components/AppIcon";
import { IconCircle } from "../../../components/IconCircle";
import { SecondaryText } from "../../../components/SecondaryText";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { LAYER_FREQUENCIES, type LayerKey } from "../../../models/soundMix";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { createLayerSettingAtom, soundPlayerAtom } from "../atoms";
import { useEditMixLibrary } from "../hooks/useEditMixLibrary";
import { editLayer, type LayerChanges } from "../services/mixLibrary";

const LAYER_ICONS: Record<LayerKey, IconName> = {
  rain: "weather-pouring",
  water: "water-outline",
  wind: "weather-windy",
  waves: "waves",
  insects: "grass",
  campfire: "campfire",
  drone: "sine-wave",
  bowl: "bowl-outline",
  windChime: "bell-outline",
  knocker: "gavel",
  birds: "bird",
};

export function LayerRow({ layerKey }: { layerKey: LayerKey }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { volume, frequency } = useAtomValue(
    useMemo(() => createLayerSettingAtom(layerKey), [layerKey]),
  );
  const soundPlayer = useAtomValue(soundPlayerAtom);
  const editMixLibrary = useEditMixLibrary();
  const name = t(`sound.layers.${layerKey}`);
  const isOn = volume > 0;

  function changeLayer(changes: LayerChanges) {
    void editMixLibrary((library) => editLayer(library, layerKey, changes));
    soundPlayer.auditionLayer(layerKey);
  }

  return (
    <View style={styles.row}>
      <View style={styles.volumeRow}>
        <IconCircle icon={LAYER_ICONS[layerKey]} tone={isOn ? "meditation" : "neutral"} />
        <View style={styles.fill}>
          <View style={styles.labels}>
            <Text variant="titleSmall" style={styles.fill}>
              {name}
            </Text>
            <SecondaryText>{isOn ? volume : t("sound.off")}</SecondaryText>
          </View>
          <Slider
            accessible
            role="slider"
            accessibilityLabel={t("sound.volumeLabel", { name })}
            aria-valuemin={0}
            aria-valuemax={MAX_VOLUME}
            aria-valuenow={volume}
            tapToSeek
            step={1}
            maximumValue={MAX_VOLUME}
            value={volume}
            onValueChange={(value) => changeLayer({ volume: Math.round(value) })}
            minimumTrackTintColor={colors.meditation}
            maximumTrackTintColor={colors.outlineVariant}
            thumbTintColor={isOn ? colors.meditation : colors.outline}
            style={styles.slider}
          />
        </View>
      </View>
      {isOn && (
        <SegmentedControl
          accessibilityLabel={t("sound.frequencyLabel", { name })}
          options={LAYER_FREQUENCIES}
          value={frequency}
          getLabel={(option) => t(`sound.frequencies.${option}`)}
          onChange={(option) => changeLayer({ frequency: option })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  volumeRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  labels: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  // The touch target overlaps the labels above and the gap below.
  slider: { height: MIN_TOUCH_SIZE, marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
