import { use } from "react";
import { View } from "react-native";

import { BackButton } from "../components/BackButton";
import { Column, Footer, Row } from "../components/layout";
import { ScreenButton } from "../components/ScreenButton";
import { Caption, Figure } from "../components/WatchText";
import { formatCount } from "../formatting";
import { WatchContext } from "../WatchContext";

/** Constant, so that minus and plus stay under the finger as the target changes. */
const TARGET_WIDTH = 116;

export function BowSetupScreen({
  target,
  isCalibrated,
}: {
  target: number;
  isCalibrated: boolean;
}) {
  const { strings } = use(WatchContext);
  return (
    <>
      <Footer inset={30}>
        <Column gap={0}>
          <Column gap={7}>
            <Caption>{strings.target}</Caption>
            <Row>
              <ScreenButton button="minus" icon="minus" accessibilityLabel={strings.lowerTarget} />
              <View style={{ width: TARGET_WIDTH }}>
                <Figure size={62} maxWidth={TARGET_WIDTH}>
                  {formatCount(target)}
                </Figure>
              </View>
              <ScreenButton button="plus" icon="plus" accessibilityLabel={strings.raiseTarget} />
            </Row>
            <ScreenButton button="start" label={strings.start} tone="bowing" width={140} />
          </Column>
          <ScreenButton
            button="calibrate"
            label={isCalibrated ? strings.recalibrate : strings.calibrate}
            tone="link"
            width={120}
          />
        </Column>
      </Footer>
      <BackButton />
    </>
  );
}
