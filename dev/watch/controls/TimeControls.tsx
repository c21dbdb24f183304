import { SECOND_MS } from "../../../watch/typescript/clock";
import type { WatchHost } from "../WatchHost";
import { ControlGroup } from "./ControlGroup";

/** A skip leaves this much of a meditation, so that its end chime is heard. */
const MIN_REMAINING_SEC = 3;

export function TimeControls({ host }: { host: WatchHost }) {
  const { activity, screen } = host.getView();
  const isBowing = activity === "bowing";
  const isDisabled = !host.isRunning() || (!isBowing && screen.name !== "meditation");
  const maxSkipSec =
    screen.name === "meditation" ? Math.max(screen.remainingSec - MIN_REMAINING_SEC, 0) : Infinity;
  const skipTime = (durationSec: number) =>
    host.skipTime(Math.min(durationSec, maxSkipSec) * SECOND_MS);
  return (
    <ControlGroup
      title="Time"
      controls={[
        {
          label: "Skip 5 minutes",
          icon: "fast-forward",
          onPress: () => skipTime(5 * 60),
          isDisabled,
        },
        {
          label: isBowing ? "Skip an hour" : "Skip to the end",
          icon: "skip-next",
          onPress: () => skipTime(60 * 60),
          isDisabled,
        },
      ]}
    />
  );
}
