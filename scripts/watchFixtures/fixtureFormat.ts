import Papa from "papaparse";

import type { DriverStep } from "../../dev/watch/CoreDriver";
import type { WatchEffect } from "../../watch/typescript/effects";
import type { MotionSample } from "../../watch/typescript/motion/sample";

/** Converts `step` to the form that a scenario file holds, which is independent of key order. */
export function toFixtureStep(step: DriverStep) {
  return { ...step, effects: step.effects.map(toFixtureEffect) };
}

/** Formats a JSON array with one step on each line. */
export function formatScenario(steps: DriverStep[]): string {
  return `[\n${steps.map((step) => JSON.stringify(toFixtureStep(step))).join(",\n")}\n]\n`;
}

export function formatClip(samples: MotionSample[]): string {
  return `${Papa.unparse(samples, { newline: "\n" })}\n`;
}

function toFixtureEffect(effect: WatchEffect) {
  switch (effect.type) {
    case "saveSnapshot":
      return { type: effect.type };
    case "sendMessage":
    case "transferMessage":
      return { type: effect.type, message: JSON.parse(effect.text) };
    default:
      return effect;
  }
}
