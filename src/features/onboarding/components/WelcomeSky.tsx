import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "../../../components/AppIcon";
import { BowProgressRing } from "../../../components/BowProgressRing";
import { DawnSky } from "../../../components/DawnSky";
import { dawnColors } from "../../../theme/colors";

const MIN_SKY_HEIGHT = 200;
const MAX_RING_SIZE = 248;

/** The bead ring over the ridges. It takes the height that the text below it leaves. */
export function WelcomeSky() {
  const [height, setHeight] = useState(MIN_SKY_HEIGHT);
  const ringSize = Math.min(height * 0.6, MAX_RING_SIZE);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.sky}>
      <DawnSky ridgeHeight={Math.round(height * 0.2)} groundHeight={2} />
      <BowProgressRing size={ringSize} progress={1}>
        <AppIcon name="hands-pray" color={dawnColors.text} size={Math.round(ringSize * 0.35)} />
      </BowProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexGrow: 8,
    flexBasis: MIN_SKY_HEIGHT,
    minHeight: MIN_SKY_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: "12%",
  },
});
