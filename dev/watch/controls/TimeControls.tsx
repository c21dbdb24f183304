import { SECOND_MS } from "../../../watch/typescript/clock";
import type { FakeWatchLink } from "../../fakes/FakeWatchLink";
import type { WatchHost } from "../WatchHost";
import { ControlGroup } from "./ControlGroup";
import { skipMeditation } from "./skipMeditation";

export function TimeControls({ host, link }: { host: WatchHost; link: FakeWatchLink }) {
  const { activity, screen } = host.getView();
  const isBowing = activity === "bowing";
  const isDisabled = !host.isRunning() || (!isBowing && screen.name !== "meditation");
  const skipTime = (durationSec: number) =>
    isBowing ? host.skipTime(durationSec * SECOND_MS) : skipMeditation(host, link, durationSec);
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
