import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconCircle } from "../../../components/IconCircle";
import { ListRow } from "../../../components/ListRow";
import { useCountdown } from "../hooks/useCountdown";
import type { Meditation } from "../services/playerState";

interface RunningMeditationRowProps {
  meditation: Meditation;
  iconSize: number;
}

export function RunningMeditationRow({ meditation, iconSize }: RunningMeditationRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { remainingTime } = useCountdown(meditation);
  return (
    <ListRow
      leading={<IconCircle icon="waveform" tone="meditation" size={iconSize} />}
      title={t("sound.player.meditating")}
      description={t("sound.today.timeLeft", { remainingTime })}
      onPress={() => navigation.navigate("Tabs", { screen: "Sounds" })}
    />
  );
}
