import { G, Path } from "react-native-svg";

import { palette } from "../palette";
import { Folds, Hand, Head, MotionLines } from "./FigureParts";
import { KneelingFigure } from "./KneelingDrawing";

export function ProstrationDrawing() {
  return (
    <G transform="translate(-4 -1) scale(1.12)">
      <G transform="translate(-30 -103)" opacity={0.2}>
        <KneelingFigure />
      </G>
      <MotionLines path="M-6 -124C28 -120 50 -92 52 -54M46.5 -60L52 -54L56.5 -61" />
      <Path
        d="M-46 -10C-52 -13 -58 -12.5 -61 -8.5C-64 -5.5 -69 -4 -73 -3C-75.5 -2.2 -75 0 -72.5 0H-44Z"
        fill={palette.sleeve}
      />
      <Path
        d="M-50 -40C-60 -30 -59 -15 -49 -10L-48 0H4C16 0 18 -13 8 -20L-20 -44Z"
        fill={palette.trousers}
      />
      <Folds path="M-49 -10C-36 -7 -18 -11 -4 -9" />
      <Path d="M25 -34L40 -25L34 -14L20 -23Z" fill={palette.skinShade} />
      <Path
        d="M-57 -28C-56 -44 -38 -53 -16 -52C4 -51 20 -45 31 -34L24 -17C12 -15 0 -19 -10 -25C-20 -20 -42 -19 -57 -28Z"
        fill={palette.jacket}
      />
      <Path d="M28.5 -36.5L32.5 -32.8L26 -17L22 -18Z" fill={palette.fold} />
      <Head transform="translate(42 -16) rotate(108) scale(0.96)" />
      <Hand transform="translate(59 -3.6) rotate(4) scale(1 0.9)" />
      <Path
        d="M3 -34C4 -45 20 -45 21.5 -34C22 -26 22.5 -18 25 -12C33 -9.5 44 -8.2 52.5 -8.2C54 -6 54 -2.5 53 0H16C7 0 3 -5 2.5 -13C2 -20 2.4 -28 3 -34Z"
        fill={palette.sleeve}
      />
      <Folds path="M2.6 -29C2 -21 2 -13 3.6 -8M22 -27C22.4 -21 23.2 -16 25 -12L18 -10.5M-10 -25C-14 -28 -18 -32 -21 -36" />
    </G>
  );
}
