import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { IconCircle } from "../../../components/IconCircle";
import { type Tone, useToneColors } from "../../../theme/tones";

const AVATAR_SIZE = 40;
const INITIAL_PATTERN = /[\p{Letter}\p{Number}]/u;

/** Shows the first letter or digit of `nickname`, or an icon if it has none. */
export function MemberAvatar({ nickname, tone }: { nickname: string | null; tone: Tone }) {
  const { color, backgroundColor } = useToneColors(tone);
  const initial = nickname?.toUpperCase().match(INITIAL_PATTERN)?.[0];

  if (!initial) {
    return <IconCircle icon="account-outline" tone={tone} size={AVATAR_SIZE} />;
  }
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor }]}>
      <Text variant="titleSmall" allowFontScaling={false} style={{ color }}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
