import { StyleSheet } from "react-native";

import { spacing } from "../theme/spacing";
import { SecondaryText } from "./SecondaryText";

export function SectionHeading({ children }: { children: string }) {
  return (
    <SecondaryText role="heading" variant="titleSmall" style={styles.heading}>
      {children}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xxs, marginHorizontal: spacing.xxs },
});
