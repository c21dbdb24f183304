import { use } from "react";
import { StyleSheet, View } from "react-native";

import { WatchContext } from "../WatchContext";
import { ScreenButton } from "./ScreenButton";

/** Replaces the system's back gesture. */
export function BackButton({ inset = 0 }: { inset?: number }) {
  const { strings } = use(WatchContext);
  return (
    <View style={[styles.overlay, { top: inset }]}>
      <ScreenButton
        button="back"
        icon="chevron-left"
        tone="muted"
        accessibilityLabel={strings.back}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute" },
});
