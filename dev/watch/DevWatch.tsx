import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Clock } from "../../src/core/platform/Clock";
import { spacing } from "../../src/theme/spacing";
import type { WatchScreen } from "../../watch/typescript/view";
import type { FakeWatchLink } from "../fakes/FakeWatchLink";
import { WatchCase } from "./components/WatchCase";
import { ControlGroup } from "./controls/ControlGroup";
import { HapticPulse } from "./controls/HapticPulse";
import { LinkControls } from "./controls/LinkControls";
import { MotionControls } from "./controls/MotionControls";
import { TimeControls } from "./controls/TimeControls";
import { AppScreen } from "./screens/AppScreen";
import { WatchFace } from "./screens/WatchFace";
import { en } from "./strings/en";
import { ko } from "./strings/ko";
import { useBellCue } from "./useBellCue";
import { useWatchHost } from "./useWatchHost";
import { WatchContext } from "./WatchContext";

const CROWN_SCREENS: WatchScreen["name"][] = ["bowSetup", "meditationSetup", "meditation"];
const OPPOSITE_SIDES = { left: "right", right: "left" } as const;

interface DevWatchProps {
  link: FakeWatchLink;
  clock: Clock;
}

/** A simulated watch that runs the reference core, with controls that replace its sensors. */
export function DevWatch({ link, clock }: DevWatchProps) {
  const host = useWatchHost(link, clock);
  useBellCue(host);
  const [isFaceVisible, setIsFaceVisible] = useState(false);
  const [isKorean, setIsKorean] = useState(navigator.language.startsWith("ko"));
  const { screen } = host.getView();
  const { wrist, crownSide } = host.getState().orientation;
  const isCrownActive = !isFaceVisible && CROWN_SCREENS.includes(screen.name);
  const strings = isKorean ? ko : en;

  function openApp() {
    if (!host.isRunning()) {
      host.start();
    }
    setIsFaceVisible(false);
  }

  function openFromComplication() {
    // A killed app drops the event, and then launches on its home screen or a recovered session.
    host.dispatch({ type: "complicationTapped" });
    openApp();
  }

  function killApp() {
    host.stop();
    setIsFaceVisible(true);
  }

  return (
    <View style={styles.container}>
      <HapticPulse host={host}>
        <WatchContext value={{ strings, pressButton: (button) => host.pressButton(button) }}>
          <WatchCase
            crownSide={crownSide}
            onCrownTurn={isCrownActive ? (stepCount) => host.turnCrown(stepCount) : undefined}
          >
            {isFaceVisible ? (
              <WatchFace
                clock={clock}
                today={host.getTodayTotal()}
                onComplicationPress={openFromComplication}
              />
            ) : (
              <AppScreen screen={screen} />
            )}
          </WatchCase>
        </WatchContext>
      </HapticPulse>
      <View role="region" aria-label="Watch controls" style={styles.controls}>
        <MotionControls host={host} />
        <ControlGroup
          title="Watch"
          controls={[
            {
              label: "Crown down",
              icon: "chevron-down",
              onPress: () => host.turnCrown(-1),
              isDisabled: !isCrownActive,
            },
            {
              label: "Crown up",
              icon: "chevron-up",
              onPress: () => host.turnCrown(1),
              isDisabled: !isCrownActive,
            },
            {
              label: `Wrist: ${wrist}`,
              icon: `hand-back-${wrist}-outline`,
              onPress: () => host.setOrientation({ wrist: OPPOSITE_SIDES[wrist], crownSide }),
              isDisabled: !host.isRunning(),
            },
            {
              label: `Crown: ${crownSide}`,
              icon: "swap-horizontal",
              onPress: () => host.setOrientation({ wrist, crownSide: OPPOSITE_SIDES[crownSide] }),
              isDisabled: !host.isRunning(),
            },
            isFaceVisible
              ? { label: "Open the app", icon: "open-in-app", onPress: openApp }
              : { label: "Watch face", icon: "watch", onPress: () => setIsFaceVisible(true) },
            {
              label: "Kill the app",
              icon: "close-octagon-outline",
              onPress: killApp,
              isDisabled: !host.isRunning(),
            },
            {
              label: `Language: ${isKorean ? "Korean" : "English"}`,
              icon: "translate",
              onPress: () => setIsKorean(!isKorean),
            },
          ]}
        />
        <LinkControls link={link} />
        <TimeControls host={host} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    columnGap: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    maxWidth: "100%",
  },
  controls: { gap: spacing.sm, width: 300 },
});
