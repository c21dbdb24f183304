import type { CalibrationProfile } from "@hapjang/contracts/calibration";
import { sortBy } from "es-toolkit/array";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calibrationsAtom, calibrationStoreAtom } from "../../../atoms/watchSettingsAtoms";
import { AppIconButton } from "../../../components/AppIconButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { EmptyState } from "../../../components/EmptyState";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { NumberedList } from "../../../components/NumberedList";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import { getLocalDate } from "../../../core/time/offsetDateTimes";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTrySave } from "../../../hooks/useTrySave";
import { Footnote } from "../components/Footnote";

export function CalibrationProfilesScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const calibrationStore = useAtomValue(calibrationStoreAtom);
  const { profiles } = useAtomValue(calibrationsAtom);
  const trySave = useTrySave();
  const [profileToDelete, setProfileToDelete] = useState<CalibrationProfile | null>(null);

  async function deleteProfile(profileId: string) {
    setProfileToDelete(null);
    await trySave(
      calibrationStore.update((calibrations) => ({
        ...calibrations,
        profiles: calibrations.profiles.filter(({ id }) => id !== profileId),
      })),
    );
  }

  return (
    <Screen title={t("settings.calibration.title")}>
      {profiles.length === 0 ? (
        <View>
          <EmptyState
            icon="tune-variant"
            title={t("settings.calibration.emptyTitle")}
            message={t("settings.calibration.emptyMessage")}
          />
        </View>
      ) : (
        <>
          <ListCard>
            {sortBy(profiles, ["wrist"]).map((profile) => (
              <ListRow
                key={profile.id}
                icon={`hand-back-${profile.wrist}-outline`}
                tone="bowing"
                title={t(`settings.calibration.wrists.${profile.wrist}`)}
                description={t("settings.calibration.createdOn", {
                  date: formatDate(getLocalDate(profile.createdAt), "yearMonthDay"),
                })}
                trailing={
                  <AppIconButton
                    icon="trash-can-outline"
                    accessibilityLabel={t(`settings.calibration.delete.${profile.wrist}`)}
                    onPress={() => setProfileToDelete(profile)}
                  />
                }
              />
            ))}
          </ListCard>
          <Footnote>{t("settings.calibration.hint")}</Footnote>
        </>
      )}
      <SectionHeading>{t("settings.calibration.instructionsTitle")}</SectionHeading>
      <OutlinedCard>
        <NumberedList
          items={[
            t("settings.calibration.instructions.open"),
            t("settings.calibration.instructions.hold"),
            t("settings.calibration.instructions.bow"),
          ]}
        />
      </OutlinedCard>
      {profileToDelete && (
        <ConfirmDialog
          title={t("settings.calibration.delete.title")}
          message={t("settings.calibration.delete.message")}
          confirmLabel={t("common.delete")}
          isDestructive
          onConfirm={() => deleteProfile(profileToDelete.id)}
          onDismiss={() => setProfileToDelete(null)}
        />
      )}
    </Screen>
  );
}
