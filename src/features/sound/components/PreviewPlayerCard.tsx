import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { SerifText } from "../../../components/SerifText";
import { playerStateAtom, selectedMixAtom, selectedMixKeyAtom } from "../atoms";
import { playerColors } from "../palette";
import { isSoundOn } from "../services/playerState";
import { PlayButton } from "./PlayButton";
import { PlayerCardLayout } from "./PlayerCardLayout";

export function PreviewPlayerCard() {
  const { t } = useTranslation();
  const { status } = useAtomValue(playerStateAtom);
  const mixKey = useAtomValue(selectedMixKeyAtom);
  const isSilent = useAtomValue(selectedMixAtom).layers.every(({ volume }) => volume === 0);
  const statusText = t(isSoundOn(status) ? "sound.player.playing" : "sound.player.stopped");

  return (
    <PlayerCardLayout control={<PlayButton />}>
      <SerifText size={28} style={styles.name}>
        {t(`sound.mixes.${mixKey}`)}
      </SerifText>
      <Text variant="bodySmall" style={styles.caption}>
        {isSilent ? t("sound.player.silent") : statusText}
      </Text>
    </PlayerCardLayout>
  );
}

const styles = StyleSheet.create({
  name: { color: playerColors.text },
  caption: { color: playerColors.secondaryText },
});
