import type { ClockReading } from "../../watch/typescript/clock";
import type { WatchEffect } from "../../watch/typescript/effects";
import type { WatchButton, WatchEvent } from "../../watch/typescript/events";
import type { MotionSample } from "../../watch/typescript/motion/sample";
import { reduceWatch } from "../../watch/typescript/reducer";
import { INITIAL_WATCH_STATE } from "../../watch/typescript/state";
import { getWatchView, type WatchView } from "../../watch/typescript/view";

/** Rows `startIndex` up to, not including, `endIndex` of a clip, shifted by `startTimestampMs`. */
export interface ClipRange {
  clip: string;
  startIndex: number;
  endIndex: number;
  startTimestampMs: number;
}

/** A core event, or one of the two inputs from which the driver builds an event. */
export type DriverInput =
  | WatchEvent
  /** Discards the state and launches from the last saved snapshot. */
  | { type: "relaunched" }
  | ({ type: "clipPlayed" } & ClipRange);

export interface DriverStep {
  clock: ClockReading;
  input: DriverInput;
  effects: WatchEffect[];
  view: WatchView;
}

/** Runs the core on a manual clock and records each step, for tests and `watch/fixtures`. */
export class CoreDriver {
  state = INITIAL_WATCH_STATE;
  steps: DriverStep[] = [];
  clock: ClockReading = {
    epochMs: Date.parse("2027-03-10T05:00:00+09:00"),
    monotonicMs: 900_000,
    utcOffsetMin: 540,
  };
  readonly clips: Map<string, MotionSample[]>;
  private snapshotText: string | null = null;
  private pressCount = 0;

  constructor(clips = new Map<string, MotionSample[]>()) {
    this.clips = clips;
  }

  dispatch(input: DriverInput): DriverStep {
    const event = this.createEvent(input);
    if (event.type === "launched") {
      this.state = INITIAL_WATCH_STATE;
    }
    const { state, effects } = reduceWatch(this.state, event, this.clock);
    this.state = state;
    this.snapshotText =
      effects.find((effect) => effect.type === "saveSnapshot")?.text ?? this.snapshotText;
    const step = { clock: this.clock, input, effects, view: this.getView() };
    this.steps.push(step);
    return step;
  }

  pressButtons(...buttons: WatchButton[]): void {
    for (const button of buttons) {
      this.pressCount += 1;
      this.dispatch({ type: "buttonPressed", button, newId: createSequentialId(this.pressCount) });
    }
  }

  turnCrown(stepCount: number): void {
    this.dispatch({ type: "crownTurned", stepCount });
  }

  setPhoneReachable(isPhoneReachable: boolean): void {
    this.dispatch({ type: "linkChanged", isPhoneReachable });
  }

  setClock(changes: Partial<ClockReading>): void {
    this.clock = { ...this.clock, ...changes };
  }

  /** Advances both clocks without an event. */
  advanceClock(durationMs: number): void {
    const { epochMs, monotonicMs } = this.clock;
    this.setClock({ epochMs: epochMs + durationMs, monotonicMs: monotonicMs + durationMs });
  }

  tickAfter(durationMs: number): void {
    this.advanceClock(durationMs);
    this.dispatch({ type: "ticked" });
  }

  getView(): WatchView {
    return getWatchView(this.state, this.clock);
  }

  private createEvent(input: DriverInput): WatchEvent {
    switch (input.type) {
      case "relaunched":
        return { type: "launched", snapshotText: this.snapshotText };
      case "clipPlayed":
        return { type: "motionSampled", samples: this.readClipRange(input) };
      default:
        return input;
    }
  }

  private readClipRange(range: ClipRange): MotionSample[] {
    const samples = this.clips.get(range.clip);
    if (!samples) {
      throw new Error(`clips has no entry named "${range.clip}"`);
    }
    return samples
      .slice(range.startIndex, range.endIndex)
      .map((sample) => ({ ...sample, timestampMs: sample.timestampMs + range.startTimestampMs }));
  }
}

export function createSequentialId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, "0")}`;
}
