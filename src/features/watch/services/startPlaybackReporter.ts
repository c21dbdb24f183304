import type { WatchBridge } from "../../../core/platform/WatchBridge";
import type { MeditationPlayer, PlaybackStatus } from "../../../models/meditationPlayer";
import { encodePhoneMessage } from "./encodePhoneMessage";

/** Tells the watch whether the meditation's sound is playing. */
export function startPlaybackReporter(
  watchBridge: WatchBridge,
  meditationPlayer: MeditationPlayer,
) {
  let lastStatus: PlaybackStatus | null = null;

  function sendLastStatus() {
    if (lastStatus) {
      watchBridge.sendMessage(encodePhoneMessage("playbackStatusChanged", lastStatus));
    }
  }

  const stop = meditationPlayer.onPlaybackStatus((status) => {
    lastStatus = status;
    sendLastStatus();
  });

  return { sendLastStatus, stop };
}
