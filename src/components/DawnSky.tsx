import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { dawnColors } from "../theme/colors";
import { usePlatformComponents } from "./PlatformComponents";

/** Fractions of the height above the ground. */
const SKY_STOPS = [0, 0.49, 0.79, 1];

const FAR_RIDGE_PATH =
  "M0 30C24 26 40 2 62 2S104 36 136 44C160 50 196 50 222 44C254 36 270 9 296 9S338 22 360 25V80H0Z";
const MIDDLE_RIDGE_PATH =
  "M0 54C24 52 40 38 66 38S116 55 160 57C210 59 250 42 296 42C322 42 340 48 360 50V80H0Z";
const NEAR_RIDGE_PATH = "M0 69C30 66 56 64 90 65C150 67 200 69 250 66C290 63 330 62 360 65V80H0Z";

interface DawnSkyProps {
  ridgeHeight?: number;
  /** The height of the flat, dark band below the ridges. */
  groundHeight?: number;
}

/** Fills its parent with the dawn sky over three ridges. */
export function DawnSky({ ridgeHeight = 80, groundHeight = 44 }: DawnSkyProps) {
  const { Gradient } = usePlatformComponents();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.sky}>
        <Gradient colors={dawnColors.sky} locations={SKY_STOPS} style={StyleSheet.absoluteFill} />
        <Svg width="100%" height={ridgeHeight} viewBox="0 0 360 80" preserveAspectRatio="none">
          <Path d={FAR_RIDGE_PATH} fill={dawnColors.farRidge} opacity={0.7} />
          <Path d={MIDDLE_RIDGE_PATH} fill={dawnColors.middleRidge} />
          <Path d={NEAR_RIDGE_PATH} fill={dawnColors.nearRidge} />
        </Svg>
      </View>
      <View style={[styles.ground, { height: groundHeight }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, justifyContent: "flex-end" },
  // The overlap hides the seam at fractional pixel positions.
  ground: { marginTop: -1, backgroundColor: dawnColors.nearRidge },
});
