import { StyleSheet, View } from "react-native";

import { type Tone, useToneColors } from "../theme/tones";
import { AppIcon, type IconName } from "./AppIcon";

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "primary", size = 40 }: IconCircleProps) {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <AppIcon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
});
