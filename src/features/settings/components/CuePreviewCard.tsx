import type { CueRule } from "@hapjang/contracts/cueRules";
import { DEFAULT_BOW_TARGET } from "@hapjang/contracts/limits";
import { difference } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Circle } from "react-native-svg";

import { DawnCard } from "../../../components/DawnCard";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";

const RING_SIZE = 208;
const RING_RADIUS = 93;
const BOW_COUNTS = range(1, DEFAULT_BOW_TARGET + 1);

interface BeadsProps {
  bowCounts: number[];
  radius: number;
  color: string;
}

function Beads({ bowCounts, radius, color }: BeadsProps) {
  return bowCounts.map((bowCount) => (
    <Circle
      key={bowCount}
      cy={RING_RADIUS}
      r={radius}
      fill={color}
      transform={`rotate(${(360 * bowCount) / DEFAULT_BOW_TARGET})`}
    />
  ));
}

function listCuedCounts(rules: CueRule[], kind: CueRule["kind"]): number[] {
  const activeRules = rules.filter((rule) => rule.enabled && rule.kind === kind);
  return BOW_COUNTS.filter((bowCount) =>
    activeRules.some(({ bowInterval }) => bowCount % bowInterval === 0),
  );
}

/** Marks, on a ring of 108 beads, the bows at which `rules` play a cue. */
export function CuePreviewCard({ rules }: { rules: CueRule[] }) {
  const { t } = useTranslation();
  const bellCounts = listCuedCounts(rules, "bell");
  const vibrationCounts = difference(listCuedCounts(rules, "vibrate"), bellCounts);

  return (
    <DawnCard ridgeHeight={64} groundHeight={6} style={styles.card}>
      <Svg width={RING_SIZE} height={RING_SIZE} viewBox="-100 -100 200 200" style={styles.ring}>
        <Beads bowCounts={BOW_COUNTS} radius={2} color={dawnColors.track} />
        <Beads bowCounts={vibrationCounts} radius={3.4} color={dawnColors.text} />
        <Beads bowCounts={bellCounts} radius={5.5} color={dawnColors.gold} />
      </Svg>
      <Text variant="bodyMedium" style={styles.caption}>
        {t("settings.cues.previewTitle", { bowCount: DEFAULT_BOW_TARGET })}
      </Text>
      <Text variant="headlineSmall" style={styles.vibrations}>
        {t("settings.cues.vibrationCount", { count: vibrationCounts.length })}
      </Text>
      <Text variant="headlineSmall" style={styles.bells}>
        {t("settings.cues.bellCount", { count: bellCounts.length })}
      </Text>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: RING_SIZE + 2 * spacing.md, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute" },
  caption: { color: dawnColors.secondaryText, marginBottom: spacing.xxs },
  vibrations: { color: dawnColors.text },
  bells: { color: dawnColors.gold, marginBottom: spacing.md },
});
