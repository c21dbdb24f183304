import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { IconCircle } from "../../../components/IconCircle";
import { type Tone, useToneColors } from "../../../theme/tones";

const AVATAR_SIZE = 40;

export function MemberAvatar({ nickname, tone }: { nickname: string | null; tone: Tone }) {
  const { color, backgroundColor } = useToneColors(tone);
  if (nickname === null) {
    return <IconCircle icon="account-outline" tone={tone} size={AVATAR_SIZE} />;
  }
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor }]}>
      <Text variant="titleSmall" allowFontScaling={false} style={{ color }}>
        {Array.from(nickname.toUpperCase())[0]}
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
