import { G, Path } from "react-native-svg";

import { palette } from "../palette";
import { Folds, Hand, Head } from "./FigureParts";

export function ProstrationDrawing() {
  return (
    <G transform="translate(-4 -1) scale(1.12)">
      <Path
        d="M-46 -10C-52 -13 -58 -12.5 -61 -8.5C-64 -5.5 -69 -4 -73 -3C-75.5 -2.2 -75 0 -72.5 0H-44Z"
        fill={palette.sleeve}
      />
      <Path
        d="M-50 -40C-60 -30 -59 -15 -49 -10L-48 0H4C16 0 18 -13 8 -20L-20 -44Z"
        fill={palette.trousers}
      />
      <Folds path="M-49 -10C-36 -7 -18 -11 -4 -9" />
      <Path d="M24 -36L42 -25L36 -12L20 -22Z" fill={palette.skinShade} />
      <Path
        d="M-57 -28C-56 -44 -38 -53 -16 -52C4 -51 20 -45 31 -34L24 -17C12 -15 0 -19 -10 -25C-20 -20 -42 -19 -57 -28Z"
        fill={palette.jacket}
      />
      <Path d="M28.5 -36.5L32.5 -32.8L26 -17L22 -18Z" fill={palette.fold} />
      <Head transform="translate(44 -15) rotate(105) scale(0.92)" />
      <Hand transform="translate(59 -3.6) rotate(4) scale(1 0.9)" />
      <Path
        d="M4 -35C4 -45 20 -45 22 -35C23 -27 24 -18 26 -11C34 -8.5 44 -8 53 -8.4L53 0H19C11 0 8 -5 7 -12C6 -20 4 -28 4 -35Z"
        fill={palette.sleeve}
      />
      <Folds path="M4.5 -29C5.5 -21 6.5 -13 8 -8M23 -27C23.8 -21 24.8 -15 26 -11L20 -10M-10 -25C-14 -28 -18 -32 -21 -36" />
    </G>
  );
}
