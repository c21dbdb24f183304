import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { cornerRadius, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";

/** Draws one blank card of each height while content loads. */
export function Skeleton({ cardHeights }: { cardHeights: number[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.container}>
      {cardHeights.map((height, index) => (
        <View
          key={index}
          style={[styles.card, { height, backgroundColor: colors.surfaceVariant }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  card: { borderRadius: cornerRadius.card },
});
