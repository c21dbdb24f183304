import { type MotionSample, normalizeSample, type WatchOrientation } from "./motion/sample";

// Node and browsers, which run this core, have it. React Native's type declarations do not.
declare function structuredClone<Value>(value: Value): Value;

/**
 * Feeds raw `samples` to a copy of `recognizer`, and returns the copy with the events it gave.
 * `processSample` updates its state in place, so one copy for each batch keeps the reducer pure.
 */
export function processMotionBatch<Recognizer, Event>(
  recognizer: Recognizer,
  processSample: (recognizer: Recognizer, sample: MotionSample) => Event | null,
  samples: MotionSample[],
  orientation: WatchOrientation,
): { recognizer: Recognizer; events: Event[] } {
  const copy = structuredClone(recognizer);
  const events = samples
    .map((sample) => processSample(copy, normalizeSample(sample, orientation)))
    .filter((event) => event !== null);
  return { recognizer: copy, events };
}
