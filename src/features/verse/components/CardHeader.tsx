import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { type Tone, useToneColors } from "../../../theme/tones";

interface CardHeaderProps {
  title: string;
  tone: Tone;
  detail?: string;
}

export function CardHeader({ title, tone, detail }: CardHeaderProps) {
  const { color } = useToneColors(tone);
  return (
    <View style={styles.row}>
      <Text variant="labelLarge" style={{ color }}>
        {title}
      </Text>
      {detail !== undefined && <SecondaryText>{detail}</SecondaryText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
});
