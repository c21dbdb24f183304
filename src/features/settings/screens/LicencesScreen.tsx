import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import type { LicenceEntry } from "../../../models/licences";
import { spacing } from "../../../theme/spacing";
import catalog from "../generated/licences.json";

function LicenceRow({ entry }: { entry: LicenceEntry }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={entry.name}
      description={entry.licenceId}
      onPress={() => navigation.navigate("LicenceDetail", { packageName: entry.name })}
    />
  );
}

function RowSeparator() {
  return <Divider bold style={styles.separator} />;
}

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.licences.title")} isScrollable={false}>
      <FlashList
        data={catalog.packages}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => <LicenceRow entry={item} />}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <View style={styles.header}>
            <SectionHeading>{t("settings.licences.fonts")}</SectionHeading>
            <ListCard>
              {catalog.fonts.map((entry) => (
                <LicenceRow key={entry.name} entry={entry} />
              ))}
            </ListCard>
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
  header: { gap: spacing.sm },
  separator: { marginHorizontal: spacing.md },
});
