import { G, Path, Text } from "react-native-svg";

import { dawnColors } from "../../../theme/colors";
import { fontFamilies } from "../../../theme/fonts";
import { palette } from "../palette";
import { Folds, JoinedPalms, VibrationLines } from "./FigureParts";

/** The origin is the base of the neck. */
export function KneelingFigure() {
  return (
    <>
      <Path
        d="M-10 93C-16 90 -22 90.5 -25 94.5C-28 97.5 -33 99 -37 100C-39.5 100.8 -39 103 -36.5 103H-8Z"
        fill={palette.sleeve}
      />
      <Path
        d="M-18 68C-25 78 -23 90 -13 94L-12 103H44C56 103 58 90 48 84C37 77 24 70 12 66Z"
        fill={palette.trousers}
      />
      <Folds path="M-13 94C2 96 20 92 36 94" />
      <JoinedPalms jacketPath="M-8 -1C-15 4 -17.5 14 -16.5 26C-15.5 38 -14 46 -15.5 55C-18 66 -25 75 -24 87C-6 91 17 85 29 72C23 68 17 64 15.5 54C17.5 38 18.5 28 15 18C12 11 8 6 4 3Z" />
      <Folds path="M18 63C14 67 9 69.5 3 70.5" />
    </>
  );
}

export function KneelingDrawing() {
  return (
    <G transform="translate(-18 -116) scale(1.12)">
      <KneelingFigure />
      <VibrationLines />
      <Text
        x={54}
        y={-8}
        textAnchor="middle"
        fontFamily={fontFamilies.serif}
        fontSize={40}
        fill={dawnColors.gold}
      >
        1
      </Text>
    </G>
  );
}
