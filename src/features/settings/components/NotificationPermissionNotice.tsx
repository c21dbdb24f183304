import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { AppButton } from "../../../components/AppButton";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useObservable } from "../../../hooks/useObservable";
import { TopicCard } from "./TopicCard";

export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { notifications } = useAtomValue(deviceServicesAtom);
  const permission = useObservable(notifications.permission);

  if (permission === "undetermined") {
    return (
      <NoticeBanner
        icon="bell-outline"
        tone="primary"
        message={t("settings.notifications.undetermined")}
        action={{
          label: t("settings.notifications.allow"),
          onPress: () => notifications.requestPermission(),
        }}
      />
    );
  }
  if (permission === "denied") {
    return (
      <TopicCard
        icon="bell-off-outline"
        tone="error"
        title={t("settings.notifications.deniedTitle")}
        body={t("settings.notifications.deniedMessage")}
      >
        <AppButton mode="contained" onPress={() => notifications.openSystemSettings()}>
          {t("common.openPhoneSettings")}
        </AppButton>
      </TopicCard>
    );
  }
  return null;
}
