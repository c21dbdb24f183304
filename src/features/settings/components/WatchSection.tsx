import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { calibrationsAtom, cueRulesAtom } from "../../../atoms/watchSettingsAtoms";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { SectionHeading } from "../../../components/SectionHeading";

export function WatchSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enabledRuleCount = useAtomValue(cueRulesAtom).filter((rule) => rule.enabled).length;
  const { profiles } = useAtomValue(calibrationsAtom);
  const calibratedWrists = profiles.length > 1 ? "both" : (profiles[0]?.wrist ?? "none");

  return (
    <>
      <SectionHeading>{t("settings.sections.watch")}</SectionHeading>
      <ListCard>
        <ListRow
          icon="watch-vibrate"
          tone="bowing"
          title={t("settings.cues.title")}
          description={
            enabledRuleCount > 0
              ? t("settings.cues.enabledCount", { count: enabledRuleCount })
              : t("settings.off")
          }
          onPress={() => navigation.navigate("CueRules")}
        />
        <ListRow
          icon="tune-variant"
          tone="bowing"
          title={t("settings.calibration.title")}
          description={t(`settings.calibration.wrists.${calibratedWrists}`)}
          onPress={() => navigation.navigate("CalibrationProfiles")}
        />
        <ListRow
          icon="hands-pray"
          tone="bowing"
          title={t("onboarding.guide.title")}
          description={t("settings.guideHint")}
          onPress={() => navigation.navigate("Guide")}
        />
      </ListCard>
    </>
  );
}
