import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { AppIconButton } from "../../../components/AppIconButton";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../models/routes";
import catalog from "../generated/licences.json";
import { useOpenLink } from "../hooks/useOpenLink";

export function LicenceDetailScreen({ route }: ScreenProps<"LicenceDetail">) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { packageName } = route.params;
  const entry = [...catalog.fonts, ...catalog.packages].find(({ name }) => name === packageName);
  if (!entry) {
    throw new Error(`packageName "${packageName}" is not in licences.json`);
  }
  const { homepageUrl } = entry;

  return (
    <Screen title={t("settings.licences.detailTitle")}>
      <ListCard>
        <ListRow
          title={entry.name}
          description={`${entry.version} · ${entry.licenceId}`}
          trailing={
            homepageUrl !== undefined && (
              <AppIconButton
                icon="open-in-new"
                accessibilityLabel={t("settings.licences.openPage")}
                onPress={() => openLink(homepageUrl)}
              />
            )
          }
        />
      </ListCard>
      <OutlinedCard>
        <Text selectable variant="bodyMedium">
          {entry.text || t("settings.licences.noText", { licenceId: entry.licenceId })}
        </Text>
      </OutlinedCard>
    </Screen>
  );
}
