import { SECOND_MS } from "../../../watch/typescript/clock";
import { encodeWatchMessage } from "../../../watch/typescript/messageCodec";
import type { FakeWatchLink } from "../../fakes/FakeWatchLink";
import type { WatchHost } from "../WatchHost";

const MIN_REMAINING_SEC = 3;

/**
 * Skips `durationSec` of a meditation, but stops short of its end so that the chime is heard.
 * The phone's audio clock cannot skip, so the phone is sent the start with the new remaining time.
 */
export function skipMeditation(host: WatchHost, link: FakeWatchLink, durationSec: number): void {
  const { screen } = host.getView();
  const { meditation, volume } = host.getState();
  if (screen.name !== "meditation" || !meditation || screen.remainingSec <= MIN_REMAINING_SEC) {
    return;
  }
  const remainingSec = Math.max(screen.remainingSec - durationSec, MIN_REMAINING_SEC);
  host.skipTime((screen.remainingSec - remainingSec) * SECOND_MS);
  if (meditation.isPlaying) {
    const { id: sessionId, plannedMin } = meditation;
    link.sendToPhone(
      encodeWatchMessage({
        type: "meditationStarted",
        sessionId,
        plannedMin,
        remainingSec,
        volume,
      }),
    );
  }
}
