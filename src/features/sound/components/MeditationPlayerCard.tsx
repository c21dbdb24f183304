import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { useCountdown } from "../hooks/useCountdown";
import { playerColors } from "../palette";
import type { Meditation } from "../services/playerState";
import { MeditationRing } from "./MeditationRing";
import { PlayButton } from "./PlayButton";
import { PlayerCardLayout } from "./PlayerCardLayout";

const RING_SIZE = 90;

export function MeditationPlayerCard({ meditation }: { meditation: Meditation }) {
  const { t } = useTranslation();
  const { remainingTime, remainingFraction } = useCountdown(meditation);

  return (
    <PlayerCardLayout
      control={
        <MeditationRing
          size={RING_SIZE}
          progress={remainingFraction}
          color={playerColors.ring}
          trackColor={playerColors.track}
          accessibilityLabel={t("sound.player.ringLabel")}
        >
          <PlayButton />
        </MeditationRing>
      }
    >
      <Text variant="labelLarge" style={styles.caption}>
        {t("sound.player.meditating")}
      </Text>
      <Text role="timer" variant="displaySmall" maxFontSizeMultiplier={1.3} style={styles.time}>
        {remainingTime}
      </Text>
      <Text variant="bodySmall" style={styles.caption}>
        {t("sound.player.leftOf", { minutes: meditation.plannedMin })}
      </Text>
    </PlayerCardLayout>
  );
}

const styles = StyleSheet.create({
  time: { color: playerColors.text, fontVariant: ["tabular-nums"] },
  caption: { color: playerColors.secondaryText },
});
