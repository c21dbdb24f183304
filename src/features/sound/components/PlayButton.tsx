import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppIconButton } from "../../../components/AppIconButton";
import { playerStateAtom, soundPlayerAtom } from "../atoms";
import { playerColors } from "../palette";
import { isSoundOn } from "../services/playerState";

const PLAY_BUTTON_SIZE = 60;

export function PlayButton() {
  const { t } = useTranslation();
  const soundPlayer = useAtomValue(soundPlayerAtom);
  const { status } = useAtomValue(playerStateAtom);
  const isOn = isSoundOn(status);
  return (
    <AppIconButton
      icon={isOn ? "pause" : "play"}
      accessibilityLabel={t(isOn ? "sound.player.pause" : "sound.player.play")}
      size={32}
      iconColor={playerColors.onButton}
      containerColor={playerColors.button}
      onPress={isOn ? soundPlayer.pause : soundPlayer.play}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE, borderRadius: PLAY_BUTTON_SIZE / 2 },
});
