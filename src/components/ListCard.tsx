import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { OutlinedCard } from "./OutlinedCard";

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <OutlinedCard contentStyle={styles.content}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  divider: { marginHorizontal: spacing.md },
});
