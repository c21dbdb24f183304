import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { ListRow } from "../../../components/ListRow";
import type { LicenceEntry } from "../../../models/licences";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

interface LicenceRowProps {
  entry: LicenceEntry;
  /** The entries that share a card with `entry`. */
  section: LicenceEntry[];
}

/** Draws its own part of the card, because a virtualised list cannot sit inside a `ListCard`. */
export function LicenceRow({ entry, section }: LicenceRowProps) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const isLast = entry === section.at(-1);
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        entry === section[0] && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      <ListRow
        title={entry.name}
        description={entry.licenceId}
        onPress={() => navigation.navigate("LicenceDetail", { packageName: entry.name })}
      />
      {!isLast && <Divider bold style={styles.divider} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: cornerRadius.card,
    borderTopRightRadius: cornerRadius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
  divider: { marginHorizontal: spacing.md },
});
