import { Text } from "react-native-paper";

import { SecondaryText } from "../../../components/SecondaryText";
import { SplitRow } from "../../../components/SplitRow";
import { type Tone, useToneColors } from "../../../theme/tones";

interface CardHeaderProps {
  title: string;
  tone: Tone;
  detail?: string;
}

export function CardHeader({ title, tone, detail }: CardHeaderProps) {
  const { color } = useToneColors(tone);
  return (
    <SplitRow>
      <Text variant="labelLarge" style={{ color }}>
        {title}
      </Text>
      {detail !== undefined && <SecondaryText>{detail}</SecondaryText>}
    </SplitRow>
  );
}
