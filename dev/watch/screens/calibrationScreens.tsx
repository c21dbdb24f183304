import { range } from "es-toolkit";
import { use } from "react";
import { View } from "react-native";

import { AppIcon } from "../../../src/components/AppIcon";
import { CALIBRATION_BOW_COUNT } from "../../../watch/typescript/motion/calibration";
import { BackButton } from "../components/BackButton";
import { Column, Row } from "../components/layout";
import { ScreenButton } from "../components/ScreenButton";
import { Caption, Title } from "../components/WatchText";
import { WatchContext } from "../WatchContext";
import { watchColors } from "../watchTheme";

export function CalibrationHoldScreen() {
  const { strings } = use(WatchContext);
  return (
    <>
      <BackButton />
      <Column gap={8}>
        <Caption>{strings.calibrate}</Caption>
        <Title>{strings.joinPalms}</Title>
        <AppIcon name="hands-pray" color={watchColors.bowing} size={58} />
        <Caption>{strings.holdThreeSeconds}</Caption>
      </Column>
    </>
  );
}

export function CalibrationBowsScreen({ bowCount }: { bowCount: number }) {
  const { strings } = use(WatchContext);
  return (
    <>
      <BackButton />
      <Column gap={18}>
        <Column gap={8}>
          <Caption>{strings.calibrate}</Caption>
          <Title>{strings.bowThreeTimes}</Title>
        </Column>
        <View accessible role="img" aria-label={strings.calibrationProgress(bowCount)}>
          <Row gap={12}>
            {range(CALIBRATION_BOW_COUNT).map((index) => (
              <AppIcon
                key={index}
                name={index < bowCount ? "check-circle" : "circle-outline"}
                color={index < bowCount ? watchColors.bowing : watchColors.outline}
                size={37}
              />
            ))}
          </Row>
        </View>
        <Caption>{strings.bowAsUsual}</Caption>
      </Column>
    </>
  );
}

export function CalibrationSavedScreen() {
  const { strings } = use(WatchContext);
  return (
    <Column gap={10}>
      <Column gap={4}>
        <AppIcon name="check-circle" color={watchColors.bowing} size={44} />
        <Title>{strings.calibrationSaved}</Title>
        <Caption>{strings.calibrationSavedHint}</Caption>
      </Column>
      <ScreenButton button="done" label={strings.done} width={108} />
    </Column>
  );
}

export function CalibrationFailedScreen() {
  const { strings } = use(WatchContext);
  return (
    <>
      <BackButton />
      <Column gap={14}>
        <Column>
          <Title>{strings.calibrationFailed}</Title>
          <Caption>{strings.calibrationFailedHint}</Caption>
        </Column>
        <ScreenButton button="calibrate" label={strings.retry} tone="bowing" width={128} />
      </Column>
    </>
  );
}
