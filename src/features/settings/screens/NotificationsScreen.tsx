import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../atoms/preferenceAtoms";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { usePlatformComponents } from "../../../components/PlatformComponents";
import { Screen } from "../../../components/Screen";
import { SwitchRow } from "../../../components/SwitchRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSaveSettings } from "../../../hooks/useSaveSettings";
import { DIGEST_TIME } from "../../../models/digest";
import { Footnote } from "../components/Footnote";
import { NotificationPermissionNotice } from "../components/NotificationPermissionNotice";

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { DatePicker } = usePlatformComponents();
  const settings = useAtomValue(userSettingsAtom);
  const saveSettings = useSaveSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function saveReminderTime(reminderTime: string) {
    setIsPickerOpen(false);
    await saveSettings({ reminderTime });
  }

  return (
    <Screen title={t("settings.notifications.title")}>
      <NotificationPermissionNotice />
      <ListCard>
        <SwitchRow
          icon="weather-night"
          title={t("digest.name")}
          description={t("settings.notifications.digestTime", { time: formatTime(DIGEST_TIME) })}
          value={settings.isDigestEnabled}
          onValueChange={(isDigestEnabled) => saveSettings({ isDigestEnabled })}
        />
      </ListCard>
      <Footnote>{t("settings.notifications.digestHint")}</Footnote>
      <ListCard>
        <SwitchRow
          icon="weather-sunset-up"
          tone="bowing"
          title={t("digest.reminder.name")}
          description={t("settings.notifications.reminderHint")}
          value={settings.isReminderEnabled}
          onValueChange={(isReminderEnabled) => saveSettings({ isReminderEnabled })}
        />
        {settings.isReminderEnabled && (
          <ListRow
            icon="clock-outline"
            tone="bowing"
            title={t("settings.notifications.reminderTime")}
            description={formatTime(settings.reminderTime)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      <Footnote>{t("settings.notifications.groupHint")}</Footnote>
      {isPickerOpen && (
        <DatePicker
          title={t("settings.notifications.reminderTime")}
          mode="time"
          value={settings.reminderTime}
          onConfirm={saveReminderTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
