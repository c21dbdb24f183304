import { Trans, useTranslation } from "react-i18next";
import { Text as NativeText } from "react-native";
import { Text } from "react-native-paper";

import { SecondaryText } from "../../../components/SecondaryText";
import type { HeartRateDrift } from "../../../core/records/heartRateDrift";
import { semiBold } from "../../../theme/fonts";

export function DriftNote({ drift }: { drift: HeartRateDrift }) {
  const { t } = useTranslation();
  if (drift.status !== "computed") {
    return (
      <SecondaryText variant="bodyMedium">
        {t(`history.heartRate.noDrift.${drift.status}`)}
      </SecondaryText>
    );
  }

  const { baselineBpm, laterBpm, laterMinute, isLastMinute } = drift;
  const changeKey = isLastMinute ? "driftToLastMinute" : "driftToMinute";
  return (
    <Text variant="bodyMedium">
      <Trans
        t={t}
        i18nKey={`history.heartRate.${baselineBpm === laterBpm ? "steady" : changeKey}`}
        values={{ baselineBpm, laterBpm, minute: laterMinute }}
        components={{ bold: <NativeText style={semiBold} /> }}
      />
    </Text>
  );
}
