import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppIconButton } from "../../../components/AppIconButton";
import { ModalOverlay } from "../../../components/ModalOverlay";
import { cornerRadius, MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

const SLIDE_DISTANCE = 120;

interface BottomSheetProps {
  accessibilityLabel: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A sheet that is open while it is mounted. */
export function BottomSheet({ accessibilityLabel, onDismiss, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { easing: Easing.out(Easing.cubic) })), [offset]);

  return (
    <ModalOverlay
      accessibilityLabel={accessibilityLabel}
      backgroundColor={colors.backdrop}
      onDismiss={onDismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[styles.backdrop, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
      />
      <Animated.View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={styles.closeButton}>
          <AppIconButton icon="close" accessibilityLabel={t("common.close")} onPress={onDismiss} />
        </View>
      </Animated.View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.hero,
    borderTopRightRadius: cornerRadius.hero,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  closeButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
