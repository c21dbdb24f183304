import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { snackbarAtom } from "../atoms/snackbarAtom";
import { useVoiceOverAnnouncement } from "../hooks/useVoiceOverAnnouncement";
import { cornerRadius } from "../theme/spacing";

/** Shows `snackbarAtom` at the bottom of the focused screen. */
export function SnackbarHost() {
  const [content, setContent] = useAtom(snackbarAtom);
  const isFocused = useIsFocused();
  useVoiceOverAnnouncement(isFocused ? content?.message : undefined);
  if (!content || !isFocused) {
    return null;
  }
  return (
    <Snackbar
      key={content.message}
      visible
      action={content.action}
      onDismiss={() => setContent(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {content.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // `Screen` has already applied the bottom inset.
  wrapper: { paddingBottom: 0 },
  snackbar: { borderRadius: cornerRadius.chip },
});
