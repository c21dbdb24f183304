import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { AppButton } from "../../../components/AppButton";

/** Opens the system's health app, the only place where an answered permission can be changed. */
export function OpenHealthButton() {
  const { t } = useTranslation();
  const { healthStore, reportError } = useAtomValue(deviceServicesAtom);

  function openSettings() {
    healthStore
      .openSettings()
      .catch((error: unknown) => reportError("Opening the health settings failed", error));
  }

  return (
    <AppButton mode="contained-tonal" icon="open-in-new" onPress={openSettings}>
      {t(`health.${healthStore.name}.open`)}
    </AppButton>
  );
}
