import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { Skeleton } from "../../../components/Skeleton";
import { healthPermissionAtom, healthPermissionStateAtom } from "../atoms";
import { HealthAccessDetails } from "../components/HealthAccessDetails";

export function HealthScreen() {
  const { t } = useTranslation();
  const { healthStore } = useAtomValue(deviceServicesAtom);
  const { refreshAccess } = useAtomValue(healthPermissionAtom);
  const { status, isAvailable } = useAtomValue(healthPermissionStateAtom);

  function renderContent() {
    if (status === "checking") {
      return <Skeleton cardHeights={[168, 132]} />;
    }
    if (status === "failed") {
      return (
        <EmptyState
          icon="heart-off-outline"
          title={t("health.checkFailed")}
          message={t("health.recordsAreKept")}
          action={{ label: t("common.retry"), onPress: refreshAccess }}
        />
      );
    }
    if (!isAvailable) {
      return (
        <EmptyState
          icon="heart-off-outline"
          title={t("health.unavailable")}
          message={t(`health.${healthStore.name}.unavailable`)}
        />
      );
    }
    return <HealthAccessDetails />;
  }

  return <Screen title={t(`health.${healthStore.name}.name`)}>{renderContent()}</Screen>;
}
