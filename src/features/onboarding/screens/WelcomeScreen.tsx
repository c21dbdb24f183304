import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { Wordmark } from "../../../components/Wordmark";
import type { ScreenProps } from "../../../models/routes";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { WelcomeSky } from "../components/WelcomeSky";

const BENEFITS = [
  { key: "tap", icon: "watch-vibrate" },
  { key: "sound", icon: "waveform" },
  { key: "privacy", icon: "shield-lock-outline" },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <WelcomeSky />
      <View style={styles.introduction}>
        <Wordmark variant="displaySmall" />
        <Text variant="bodyLarge" style={styles.tagline}>
          {t("onboarding.welcome.tagline")}
        </Text>
        <View style={styles.benefits}>
          {BENEFITS.map(({ key, icon }) => (
            <View key={key} style={styles.benefit}>
              <AppIcon name={icon} color={dawnColors.gold} size={22} />
              <Text variant="bodyMedium" style={styles.benefitText}>
                {t(`onboarding.welcome.${key}`)}
              </Text>
            </View>
          ))}
        </View>
        <AppButton
          mode="contained"
          buttonColor={dawnColors.gold}
          textColor={dawnColors.onGold}
          onPress={() => navigation.navigate("Guide")}
        >
          {t("onboarding.welcome.begin")}
        </AppButton>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: dawnColors.nearRidge },
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    paddingTop: spacing.xs,
  },
  tagline: { color: dawnColors.text, fontSize: 17, marginTop: spacing.xxs },
  benefits: { gap: spacing.sm, marginVertical: spacing.lg },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  benefitText: { flex: 1, color: dawnColors.text, fontSize: 15 },
});
