import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { databaseStateAtom } from "../../../atoms/deviceAtoms";
import { userSettingsAtom } from "../../../atoms/preferenceAtoms";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useSaveSettings } from "../../../hooks/useSaveSettings";

export function QuarantineBanner() {
  const { t } = useTranslation();
  const { quarantinedCount } = useAtomValue(databaseStateAtom);
  const { acknowledgedQuarantineCount } = useAtomValue(userSettingsAtom);
  const saveSettings = useSaveSettings();

  if (quarantinedCount <= acknowledgedQuarantineCount) {
    return null;
  }
  return (
    <NoticeBanner
      icon="alert-circle-outline"
      tone="error"
      message={t("today.quarantine", { count: quarantinedCount - acknowledgedQuarantineCount })}
      action={{
        label: t("common.ok"),
        onPress: () => saveSettings({ acknowledgedQuarantineCount: quarantinedCount }),
      }}
    />
  );
}
