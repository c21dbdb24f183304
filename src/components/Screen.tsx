import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { spacing } from "../theme/spacing";
import { ScreenHeader } from "./ScreenHeader";
import { SnackbarHost } from "./SnackbarHost";

interface ScreenProps {
  title: string;
  /** `AppIconButton`s for the app bar. */
  actions?: ReactNode;
  /** Pass `false` when the content holds its own virtualised list. It then gets no padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
  children: ReactNode;
}

/** The frame of a screen: app bar, safe areas, keyboard avoidance, scrolling and the snackbar. */
export function Screen({
  title,
  actions,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenProps) {
  const isTab = useNavigation().getState()?.type === "tab";

  return (
    <SafeAreaView
      edges={isTab ? ["left", "right"] : ["left", "right", "bottom"]}
      style={styles.fill}
    >
      <ScreenHeader title={title} isTab={isTab} actions={actions} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <SnackbarHost />
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
});
