import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import type { ScreenProps } from "../../../models/routes";
import { DisplaySection } from "../components/DisplaySection";
import { NotificationsRow } from "../components/NotificationsRow";
import { WatchSection } from "../components/WatchSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { healthStore } = useAtomValue(deviceServicesAtom);
  const account = useAtomValue(accountAtom);

  return (
    <Screen title={t("common.settings")}>
      <ListCard>
        <ListRow
          icon="account-outline"
          title={t("settings.rows.account")}
          description={
            account ? (account.nickname ?? t("settings.signedIn")) : t("settings.signedOut")
          }
          onPress={() => navigation.navigate("Account")}
        />
      </ListCard>

      <WatchSection />

      <SectionHeading>{t("settings.sections.phone")}</SectionHeading>
      <ListCard>
        <NotificationsRow />
        <ListRow
          icon="heart-outline"
          tone="meditation"
          title={t(`health.${healthStore.name}.name`)}
          description={t("settings.healthHint")}
          onPress={() => navigation.navigate("Health")}
        />
        <ListRow
          icon="swap-vertical"
          tone="meditation"
          title={t("settings.rows.dataTransfer")}
          description={t("settings.dataTransferHint")}
          onPress={() => navigation.navigate("DataTransfer")}
        />
      </ListCard>

      <DisplaySection />

      <SectionHeading>{t("settings.sections.safety")}</SectionHeading>
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          title={t("settings.privacy.title")}
          description={t("settings.privacy.hint")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          icon="account-group-outline"
          title={t("settings.rules.title")}
          onPress={() => navigation.navigate("CommunityRules")}
        />
        {account && (
          <ListRow
            icon="account-cancel-outline"
            title={t("settings.rows.blockedMembers")}
            onPress={() => navigation.navigate("BlockedMembers")}
          />
        )}
      </ListCard>

      <SectionHeading>{t("settings.sections.app")}</SectionHeading>
      <ListCard>
        <ListRow
          icon="information-outline"
          tone="neutral"
          title={t("settings.about.title")}
          onPress={() => navigation.navigate("About")}
        />
        <ListRow
          icon="file-document-outline"
          tone="neutral"
          title={t("settings.licences.title")}
          onPress={() => navigation.navigate("Licences")}
        />
      </ListCard>
    </Screen>
  );
}
