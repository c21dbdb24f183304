import { StyleSheet } from "react-native";

import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";

/** An explanation of the card above it. */
export function Footnote({ children }: { children: string }) {
  return <SecondaryText style={styles.footnote}>{children}</SecondaryText>;
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: spacing.xxs, marginBottom: spacing.xs },
});
