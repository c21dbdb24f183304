import { use } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import type { Clock } from "../../../src/core/platform/Clock";
import { fontFamilies, semiBold } from "../../../src/theme/fonts";
import type { TodayTotal } from "../../../watch/typescript/today";
import { ArcRing } from "../components/ArcRing";
import { Column } from "../components/layout";
import { formatCount } from "../formatting";
import { WatchContext } from "../WatchContext";
import { watchColors } from "../watchTheme";

interface WatchFaceProps {
  clock: Clock;
  today: TodayTotal;
  onComplicationPress: () => void;
}

export function WatchFace({ clock, today, onComplicationPress }: WatchFaceProps) {
  const { strings } = use(WatchContext);
  const count = formatCount(today.bowCount);
  const time = new Date(clock.getNowMs()).toLocaleTimeString("en-GB", {
    hour: "numeric",
    minute: "2-digit",
    timeZone: clock.getTimeZone(),
  });
  return (
    <Column gap={16}>
      <Text style={styles.time}>{time}</Text>
      <Pressable
        role="button"
        aria-label={strings.complication(count)}
        onPress={onComplicationPress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <ArcRing size={72} progress={today.bowCount / today.target} tone="bowing">
          <Text style={[styles.count, today.bowCount >= 1000 && styles.longCount]}>{count}</Text>
        </ArcRing>
      </Pressable>
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { color: watchColors.text, fontFamily: fontFamilies.regular, fontSize: 58, lineHeight: 68 },
  count: { ...semiBold, color: watchColors.text, fontSize: 21 },
  longCount: { fontSize: 16 },
  pressed: { opacity: 0.7 },
});
