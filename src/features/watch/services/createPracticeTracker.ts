import type { WatchMessage } from "@hapjang/contracts/watchMessages";
import { millisecondsInHour, millisecondsInSecond } from "date-fns/constants";

import { createEmitter } from "../../../core/emitter";
import type { Clock } from "../../../core/platform/Clock";

/** Longer than 3,000 bows take. It applies only when the watch's end message is lost. */
const BOWING_TIMEOUT_MS = 12 * millisecondsInHour;

/** Infers from the watch's messages whether the user is bowing or meditating right now. */
export function createPracticeTracker(clock: Clock) {
  const changes = createEmitter();
  let bowingDeadlineMs = 0;
  let meditationDeadlineMs = 0;

  function handleMessage(message: WatchMessage) {
    switch (message.type) {
      case "bowingStatusChanged":
        bowingDeadlineMs = message.isBowing ? clock.getNowMs() + BOWING_TIMEOUT_MS : 0;
        break;
      case "meditationStarted":
        meditationDeadlineMs = clock.getNowMs() + message.remainingSec * millisecondsInSecond;
        break;
      case "meditationEndedEarly":
        meditationDeadlineMs = 0;
        break;
      default:
        return;
    }
    changes.emit();
  }

  return {
    handleMessage,
    subscribe: changes.subscribe,
    isPracticing: () => clock.getNowMs() < Math.max(bowingDeadlineMs, meditationDeadlineMs),
  };
}
