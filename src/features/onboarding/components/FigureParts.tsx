import { Circle, Ellipse, G, Path } from "react-native-svg";

import { dawnColors } from "../../../theme/colors";
import { palette } from "../palette";

const HAND_PATH =
  "M-8 -3.4L1 -3C4 -3.6 6 -5.6 9 -6.2L13.4 -6.2C14.8 -6 14.8 -4.4 13.4 -3.9L21.6 -2.4C23.8 -1.8 23.8 0.2 21.8 0.9C16 3 10 4.2 6 3.9L1 3.2L-8 3.8Z";

export function Folds({ path }: { path: string }) {
  return (
    <Path d={path} fill="none" stroke={palette.fold} strokeWidth={0.8} strokeLinecap="round" />
  );
}

/** Gold strokes that show movement. */
export function MotionLines({ path }: { path: string }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={dawnColors.gold}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Placed beside the watch of `JoinedPalms`. */
export function VibrationLines() {
  return <MotionLines path="M43 25Q45 29.5 43 34M48 22.5Q51.5 29.5 48 36.5M53 20Q58 29.5 53 39" />;
}

/** A profile that faces +x. The origin is the centre of the skull. */
export function Head({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M-9 -8C-5 -14 7 -14 10.4 -6C11.3 -3.8 11.3 -2 11.1 -0.4L13.2 4C13.5 4.9 12.7 5.5 11.4 5.8C11.7 7.5 11.1 8.8 10.6 9.8C10.6 12.6 8.8 14.4 6 13.9C1 13 -6 9 -9 3Z"
        fill={palette.skin}
      />
      <Path
        d="M-21.5 -0.5L-10 8.5"
        stroke={dawnColors.gold}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      <Circle cx={-14.5} cy={4.5} r={5.4} fill={palette.hair} />
      <Path
        d="M10.8 -6C9 -14 0 -16.6 -7 -13.8C-14 -11 -15.5 -2 -11.5 4.5C-10 6.8 -8 8.2 -6 8.6C-5 5 -4.5 1 -1 -0.3C3 -1.6 7.5 -3.4 10.8 -6Z"
        fill={palette.hair}
      />
      <Ellipse cx={-2} cy={2.8} rx={2} ry={3} fill={palette.skin} />
      <Path
        d="M5 1.4Q7 3 9 1.6"
        fill="none"
        stroke={palette.hair}
        strokeWidth={0.7}
        strokeLinecap="round"
      />
      <Path
        d="M8.2 8.4Q9.5 9.1 10.8 8.8"
        fill="none"
        stroke={palette.skinShade}
        strokeWidth={0.7}
        strokeLinecap="round"
      />
    </G>
  );
}

/** The origin is the middle of the wrist, and the fingers point along +x. */
export function Hand({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d={HAND_PATH} fill={palette.skin} />
      <Path
        d="M13.4 -3.9L8.5 -2.8"
        stroke={palette.skinShade}
        strokeWidth={0.6}
        strokeLinecap="round"
      />
      <Path d="M-1.5 -3.6V3.8" stroke={palette.watchCase} strokeWidth={3.4} />
      <Circle cx={-1.5} r={3} fill={dawnColors.gold} stroke={palette.watchCase} strokeWidth={1.2} />
    </G>
  );
}

interface JoinedPalmsProps {
  /** The outline of the jacket, whose hem hangs differently in each posture. */
  jacketPath: string;
}

/** The upper body with joined palms. The origin is the base of the neck. */
export function JoinedPalms({ jacketPath }: JoinedPalmsProps) {
  return (
    <>
      <Path
        d="M-4 -13L7 -7C4.5 -3 4.5 2 6.5 7L-7.5 1C-5.5 -3 -4 -8 -4 -13Z"
        fill={palette.skinShade}
      />
      <Path d={jacketPath} fill={palette.jacket} />
      <Path d="M-6.4 -2.6C2 -1 10.5 7 15.6 18.5L12.4 20.5C7 11 -1 4 -10 1Z" fill={palette.fold} />
      <Head transform="translate(4 -16) rotate(13) scale(0.96)" />
      <Path d={HAND_PATH} fill={palette.skinShade} transform="translate(31.8 29.6) rotate(-66)" />
      <Hand transform="translate(29 29) rotate(-63)" />
      <Path
        d="M-12 16C-12 5 2 3 6 13C8.5 20 10 29 12 36L22.5 30.5L31.5 36C28 48 18 58 6 58C-2 58 -6 52 -8.5 42C-10.5 33 -12 24 -12 16Z"
        fill={palette.sleeve}
      />
      <Folds path="M-11 27C-9.5 38 -7.5 49 -3.5 54C1 59.5 10 59 16 55.5M8 20C9.5 26 10.5 32 12 36L6 41" />
    </>
  );
}
