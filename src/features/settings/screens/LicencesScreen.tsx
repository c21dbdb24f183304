import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import { spacing } from "../../../theme/spacing";
import { LicenceRow } from "../components/LicenceRow";
import catalog from "../generated/licences.json";

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.licences.title")} isScrollable={false}>
      <FlashList
        data={catalog.packages}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => <LicenceRow entry={item} section={catalog.packages} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <SectionHeading>{t("settings.licences.fonts")}</SectionHeading>
            <View>
              {catalog.fonts.map((entry) => (
                <LicenceRow key={entry.name} entry={entry} section={catalog.fonts} />
              ))}
            </View>
            <SectionHeading>{t("settings.licences.packages")}</SectionHeading>
          </View>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
