import type { ClipName } from "../../motion/clips";
import type { WatchHost } from "../WatchHost";
import { type Control, ControlGroup } from "./ControlGroup";
import { bowToTarget, getRemainingBowCount, joinPalms, playMotion } from "./simulatedBowing";

const CLIP_CONTROLS: (Pick<Control, "label" | "icon"> & { clip: ClipName })[] = [
  { label: "Full bow", icon: "arrow-collapse-down", clip: "fullBow" },
  { label: "Half bow", icon: "arrow-bottom-right", clip: "halfBow" },
  { label: "Unclear motion", icon: "help-circle-outline", clip: "unclearMotion" },
  { label: "Stiff-wrist bow", icon: "rotate-3d-variant", clip: "limitedRotationBow" },
  { label: "Walk", icon: "walk", clip: "walking" },
];

export function MotionControls({ host }: { host: WatchHost }) {
  const { activity } = host.getView();
  const isDisabled = !host.isRunning() || (activity !== "bowing" && activity !== "calibrating");
  return (
    <ControlGroup
      title={isDisabled ? "Wrist motion (press Bow, then Start)" : "Wrist motion"}
      controls={[
        { label: "Join palms", icon: "hands-pray", onPress: () => joinPalms(host), isDisabled },
        ...CLIP_CONTROLS.map(({ clip, ...control }) => ({
          ...control,
          onPress: () => playMotion(host, clip),
          isDisabled,
        })),
        {
          label: "Bow to the target",
          icon: "flag-checkered",
          onPress: () => bowToTarget(host),
          isDisabled: getRemainingBowCount(host) === 0,
        },
      ]}
    />
  );
}
