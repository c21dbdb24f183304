import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useObservable } from "../../../hooks/useObservable";

export function AlertPermissionBanner() {
  const { t } = useTranslation();
  const { notifications } = useAtomValue(deviceServicesAtom);
  const permission = useObservable(notifications.permission);

  if (permission === null || permission === "granted") {
    return null;
  }
  return (
    <NoticeBanner
      icon="bell-off-outline"
      tone="neutral"
      message={t("groups.alerts.notAllowed")}
      action={{
        label: t("groups.alerts.allow"),
        onPress: () =>
          permission === "denied"
            ? notifications.openSystemSettings()
            : notifications.requestPermission(),
      }}
    />
  );
}
