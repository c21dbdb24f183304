import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { NumberedList } from "../../../components/NumberedList";
import { SecondaryText } from "../../../components/SecondaryText";
import type { WatchStatus } from "../../../core/platform/WatchBridge";
import { spacing } from "../../../theme/spacing";
import { PairingIllustration } from "./PairingIllustration";

const BANNER_BY_STATE = {
  checking: { icon: "magnify", tone: "neutral" },
  unpaired: { icon: "link-variant-off", tone: "bowing" },
  paired: { icon: "link-variant", tone: "primary" },
  connected: { icon: "check-circle-outline", tone: "meditation" },
} as const;

function getPairingState(status: WatchStatus | null): keyof typeof BANNER_BY_STATE {
  if (!status) {
    return "checking";
  }
  if (!status.isPaired) {
    return "unpaired";
  }
  return status.isReachable ? "connected" : "paired";
}

export function PairingStep() {
  const { t } = useTranslation();
  const status = useAtomValue(watchStatusAtom);
  const pairingState = getPairingState(status);
  const watchPlatform = Platform.OS === "android" ? "wearOs" : "watchOs";

  return (
    <>
      <PairingIllustration isPaired={status?.isPaired ?? false} />
      <Text role="heading" variant="titleLarge" style={styles.text}>
        {t("onboarding.guide.pairing.title")}
      </Text>
      <NoticeBanner
        {...BANNER_BY_STATE[pairingState]}
        message={t(`onboarding.guide.pairing.states.${pairingState}`)}
      />
      <View style={styles.text}>
        {status?.isPaired ? (
          <SecondaryText variant="bodyLarge">{t("onboarding.guide.pairing.ready")}</SecondaryText>
        ) : (
          <NumberedList
            items={[
              t(`onboarding.guide.pairing.${watchPlatform}.pair`),
              t(`onboarding.guide.pairing.${watchPlatform}.install`),
              t("onboarding.guide.pairing.open"),
            ]}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: spacing.xs },
});
