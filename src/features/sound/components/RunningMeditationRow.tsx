import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { useCountdown } from "../hooks/useCountdown";
import type { Meditation } from "../services/playerState";

export function RunningMeditationRow({ meditation }: { meditation: Meditation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { remainingTime } = useCountdown(meditation);
  return (
    <ListRow
      icon="waveform"
      tone="meditation"
      title={t("sound.player.meditating")}
      description={t("sound.today.timeLeft", { remainingTime })}
      onPress={() => navigation.navigate("Tabs", { screen: "Sounds" })}
    />
  );
}
