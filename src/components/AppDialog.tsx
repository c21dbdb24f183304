import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";

import { cornerRadius, spacing } from "../theme/spacing";
import { ModalPortal } from "./ModalPortal";

interface AppDialogProps {
  title: string;
  /** The buttons, the confirming one last. */
  actions: ReactNode;
  onDismiss(): void;
  children: ReactNode;
}

/** A dialog that is open while it is mounted. It scrolls, and stays above the keyboard. */
export function AppDialog({ title, actions, onDismiss, children }: AppDialogProps) {
  return (
    <ModalPortal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
            <Dialog.Title>{title}</Dialog.Title>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    flexShrink: 1,
    // On iOS this is relative to Paper's outer shadow view, so less than 100% clips every dialog.
    maxHeight: "100%",
    marginHorizontal: spacing.md,
    marginVertical: spacing.lg,
    borderRadius: cornerRadius.hero,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.xs,
    padding: spacing.md,
  },
});
