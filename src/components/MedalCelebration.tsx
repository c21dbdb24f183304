import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";

import { dawnColors } from "../theme/colors";
import { spacing } from "../theme/spacing";
import { AppButton } from "./AppButton";
import { DawnSky } from "./DawnSky";
import { MedalHalo } from "./MedalHalo";
import { ModalOverlay } from "./ModalOverlay";

const RIDGE_HEIGHT = 88;
/** Keeps the second tap of a double tap from reaching the control under Continue. */
const CLOSE_DELAY_MS = 250;

interface MedalCelebrationProps {
  /** The short line above `title`. */
  overline: string;
  title: string;
  message: string;
  onDismiss(): void;
  /** The medals. */
  children: ReactNode;
}

/** A full-screen celebration on the dawn sky, open while it is mounted. */
export function MedalCelebration({
  overline,
  title,
  message,
  onDismiss,
  children,
}: MedalCelebrationProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setIsClosing(false);
      onDismiss();
    }, CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isClosing, onDismiss]);

  return (
    <ModalOverlay
      accessibilityLabel={overline}
      backgroundColor={dawnColors.nearRidge}
      onDismiss={onDismiss}
    >
      <StatusBar barStyle="light-content" />
      <SafeAreaView edges={["bottom"]} style={styles.fill}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <View style={[styles.sky, { paddingTop: insets.top + spacing.lg }]}>
            <DawnSky ridgeHeight={RIDGE_HEIGHT} groundHeight={spacing.xxs} />
            <MedalHalo>{children}</MedalHalo>
          </View>
          <View style={styles.texts}>
            <Text variant="titleSmall" style={styles.overline}>
              {overline}
            </Text>
            <Text role="heading" variant="titleLarge" style={styles.title}>
              {title}
            </Text>
            <Text variant="bodyLarge" style={styles.message}>
              {message}
            </Text>
          </View>
        </ScrollView>
        <AppButton
          mode="contained"
          buttonColor={dawnColors.gold}
          textColor={dawnColors.onGold}
          onPress={() => setIsClosing(true)}
          style={styles.button}
        >
          {t("common.continue")}
        </AppButton>
      </SafeAreaView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  sky: {
    flexGrow: 1,
    justifyContent: "center",
    paddingBottom: RIDGE_HEIGHT / 2,
    overflow: "hidden",
  },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  overline: { color: dawnColors.gold, textAlign: "center" },
  title: { color: dawnColors.text, fontSize: 28, lineHeight: 36, textAlign: "center" },
  message: { color: dawnColors.secondaryText, textAlign: "center" },
  button: { margin: spacing.lg },
});
