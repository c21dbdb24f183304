import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit/array";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { userSettingsAtom } from "../../../atoms/preferenceAtoms";
import { ListRow } from "../../../components/ListRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useObservable } from "../../../hooks/useObservable";

export function NotificationsRow() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { isDigestEnabled, isReminderEnabled, reminderTime } = useAtomValue(userSettingsAtom);
  const permission = useObservable(useAtomValue(deviceServicesAtom).notifications.permission);

  function describeNotifications(): string {
    if (!isDigestEnabled && !isReminderEnabled) {
      return t("settings.off");
    }
    if (permission === "denied") {
      return t("settings.notifications.deniedSummary");
    }
    return compact([
      isDigestEnabled && t("digest.name"),
      isReminderEnabled &&
        t("settings.notifications.reminderSummary", { time: formatTime(reminderTime) }),
    ]).join(" · ");
  }

  return (
    <ListRow
      icon="bell-outline"
      tone="meditation"
      title={t("settings.notifications.title")}
      description={describeNotifications()}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
