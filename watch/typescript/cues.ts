import type { CueRule } from "@hapjang/contracts/cueRules";
import { MAX_BOW_COUNT } from "@hapjang/contracts/limits";

import type { BowSessionState } from "./bowSession";
import type { Feedback } from "./effects";

/** Returns the highest-priority feedback for the bows added between `previous` and `next`. */
export function selectBowFeedback(
  previous: BowSessionState,
  next: BowSessionState,
  cueRules: CueRule[],
): Feedback {
  if (next.hasReachedTarget && !previous.hasReachedTarget) {
    return "targetReached";
  }
  if (next.count === MAX_BOW_COUNT) {
    return "limitReached";
  }
  const dueRules = cueRules.filter((rule) => isCueDue(rule, previous.count, next.count));
  if (dueRules.some((rule) => rule.kind === "bell")) {
    return "bellCue";
  }
  return dueRules.length > 0 ? "vibrationCue" : "tap";
}

function isCueDue(rule: CueRule, previousCount: number, nextCount: number): boolean {
  return (
    rule.enabled &&
    Math.floor(nextCount / rule.bowInterval) > Math.floor(previousCount / rule.bowInterval)
  );
}
