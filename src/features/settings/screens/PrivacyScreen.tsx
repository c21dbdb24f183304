import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { IntroCard } from "../components/IntroCard";
import { TopicCard } from "../components/TopicCard";

/** The texts describe the requests in `contracts/src/api`. Change them together. */
const TOPICS = [
  { key: "devices", icon: "cellphone-lock", tone: "meditation" },
  { key: "signedOut", icon: "calendar-blank-outline", tone: "primary" },
  { key: "account", icon: "account-outline", tone: "primary" },
  { key: "backup", icon: "cloud-upload-outline", tone: "primary" },
  { key: "groups", icon: "account-group-outline", tone: "primary" },
  { key: "watch", icon: "watch", tone: "bowing" },
  { key: "sharing", icon: "export-variant", tone: "bowing" },
  { key: "deletion", icon: "trash-can-outline", tone: "neutral" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.privacy.title")}>
      <IntroCard icon="shield-lock-outline" message={t("settings.privacy.intro")} />
      {TOPICS.map(({ key, icon, tone }) => (
        <TopicCard
          key={key}
          icon={icon}
          tone={tone}
          title={t(`settings.privacy.${key}.title`)}
          body={t(`settings.privacy.${key}.body`)}
        />
      ))}
    </Screen>
  );
}
