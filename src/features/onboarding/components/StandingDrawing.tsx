import { G, Path } from "react-native-svg";

import { palette } from "../palette";
import { Folds, JoinedPalms, VibrationLines } from "./FigureParts";

export function StandingDrawing() {
  return (
    <G transform="translate(-4 -165)">
      <Path
        d="M-8 150H3C5 157 12 158.5 18 160C21.5 161 21 164 18 164H-7C-10.5 164 -9.5 157 -8 150Z"
        fill={palette.sleeve}
      />
      <Path
        d="M-17 82C-16 102 -18 124 -15.5 139C-14.5 146 -11 151 -8.5 153H3.5C8 149 12 142 13 130C14.5 114 17 98 17 82Z"
        fill={palette.trousers}
      />
      <Folds path="M2 94C3 112 1 134 -2 148M-8 128C-8.5 136 -7.5 143 -5.5 148" />
      <JoinedPalms jacketPath="M-8 -1C-15 4 -17.5 14 -16.5 26C-15.5 38 -13 46 -14 56C-15.5 68 -19.5 77 -20.5 88C-8 92.5 9 92.5 20.5 88C19.5 74 16.5 62 15.5 50C17.5 38 18.5 28 15 18C12 11 8 6 4 3Z" />
      <Folds path="M-3 68C-4 76 -4.5 84 -4.5 91" />
      <VibrationLines />
    </G>
  );
}
