import { combineSubscriptions, createEmitter, type Unsubscribe } from "../../src/core/emitter";
import type { Clock } from "../../src/core/platform/Clock";
import type { ClockReading } from "../../watch/typescript/clock";
import type { Feedback, WatchEffect } from "../../watch/typescript/effects";
import type { WatchButton, WatchEvent } from "../../watch/typescript/events";
import type { WatchOrientation } from "../../watch/typescript/motion/sample";
import { reduceWatch } from "../../watch/typescript/reducer";
import { INITIAL_WATCH_STATE, type WatchState } from "../../watch/typescript/state";
import { computeTodayTotal, type TodayTotal } from "../../watch/typescript/today";
import { getWatchView, type WatchView } from "../../watch/typescript/view";
import type { FakeWatchLink } from "../fakes/FakeWatchLink";
import { type ClipName, generateClip } from "../motion/clips";
import type { SnapshotStorage } from "./snapshotStorage";

const SNAPSHOT_KEY = "hapjang.watch.snapshot";
const TICK_INTERVAL_MS = 500;

interface WatchHostOptions {
  link: FakeWatchLink;
  clock: Pick<Clock, "getNowMs" | "getUtcOffsetMin">;
  generateId: () => string;
  snapshotStorage: SnapshotStorage;
}

/** Runs the reference core as a watch app does: it feeds events, ticks, and runs the effects. */
export class WatchHost {
  private readonly options: WatchHostOptions;
  private readonly changes = createEmitter();
  private readonly feedback = createEmitter<Feedback>();
  private state = INITIAL_WATCH_STATE;
  private orientation = INITIAL_WATCH_STATE.orientation;
  private unsubscribeAll: Unsubscribe | null = null;
  private monotonicMs = 0;
  private lastEpochMs: number;
  private lastSampleTimestampMs = 0;
  private clipCount = 0;

  constructor(options: WatchHostOptions) {
    this.options = options;
    this.lastEpochMs = options.clock.getNowMs();
  }

  /** Launches the app from its snapshot, killing it first if it is running. */
  start(): void {
    this.stop();
    const { link, snapshotStorage } = this.options;
    const tickTimer = setInterval(() => this.dispatch({ type: "ticked" }), TICK_INTERVAL_MS);
    this.unsubscribeAll = combineSubscriptions(
      () => clearInterval(tickTimer),
      link.onWatchMessage((text) => this.dispatch({ type: "messageReceived", text })),
      link.onStatusChange(() => this.reportLinkStatus()),
    );
    this.state = INITIAL_WATCH_STATE;
    this.dispatch({ type: "launched", snapshotText: snapshotStorage.getItem(SNAPSHOT_KEY) });
    this.setOrientation(this.orientation);
    this.reportLinkStatus();
  }

  /** Kills the app without notice. Events are dropped until the next `start`. */
  stop(): void {
    this.unsubscribeAll?.();
    this.unsubscribeAll = null;
    this.changes.emit();
  }

  isRunning(): boolean {
    return this.unsubscribeAll !== null;
  }

  dispatch(event: WatchEvent): void {
    if (this.isRunning()) {
      const { state, effects } = reduceWatch(this.state, event, this.readClock());
      this.state = state;
      effects.forEach((effect) => this.runEffect(effect));
      this.changes.emit();
    }
  }

  pressButton(button: WatchButton): void {
    this.dispatch({ type: "buttonPressed", button, newId: this.options.generateId() });
  }

  turnCrown(stepCount: number): void {
    this.dispatch({ type: "crownTurned", stepCount });
  }

  setOrientation(orientation: WatchOrientation): void {
    this.orientation = orientation;
    this.dispatch({ type: "orientationChanged", orientation });
  }

  /** Feeds the clip's samples synchronously, and advances the monotonic clock by its duration. */
  playClip(name: ClipName): void {
    this.clipCount += 1;
    const samples = generateClip(name, {
      ...this.orientation,
      startTimestampMs: this.lastSampleTimestampMs,
      seed: this.clipCount,
    });
    const endTimestampMs = samples.at(-1)?.timestampMs ?? this.lastSampleTimestampMs;
    this.monotonicMs += endTimestampMs - this.lastSampleTimestampMs;
    this.lastSampleTimestampMs = endTimestampMs;
    this.dispatch({ type: "motionSampled", samples });
  }

  /** Advances the watch's monotonic clock and ticks. The wall clock is unchanged. */
  skipTime(durationMs: number): void {
    this.monotonicMs += durationMs;
    this.dispatch({ type: "ticked" });
  }

  getState(): WatchState {
    return this.state;
  }

  getView(): WatchView {
    return getWatchView(this.state, this.readClock());
  }

  getTodayTotal(): TodayTotal {
    return computeTodayTotal(this.state, this.readClock());
  }

  /** Calls `listener` after each event and after `stop`. */
  subscribe(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  onFeedback(listener: (feedback: Feedback) => void): Unsubscribe {
    return this.feedback.subscribe(listener);
  }

  private runEffect(effect: WatchEffect): void {
    switch (effect.type) {
      case "saveSnapshot":
        return this.options.snapshotStorage.setItem(SNAPSHOT_KEY, effect.text);
      case "quarantineSnapshot":
        return this.options.snapshotStorage.setItem(`${SNAPSHOT_KEY}.quarantine`, effect.text);
      case "playFeedback":
        return this.feedback.emit(effect.feedback);
      case "sendMessage":
      case "transferMessage":
        return this.options.link.sendToPhone(effect.text);
      case "updateComplication":
        // The simulated watch face shares this process, and reads `getTodayTotal`.
        return;
    }
  }

  private reportLinkStatus(): void {
    const { isPaired, isReachable } = this.options.link.getStatus();
    this.dispatch({ type: "linkChanged", isPhoneReachable: isPaired && isReachable });
  }

  /** The monotonic clock starts at 0, so a new `WatchHost` behaves as a rebooted watch. */
  private readClock(): ClockReading {
    const { clock } = this.options;
    const epochMs = clock.getNowMs();
    this.monotonicMs += Math.max(epochMs - this.lastEpochMs, 0);
    this.lastEpochMs = epochMs;
    return { epochMs, monotonicMs: this.monotonicMs, utcOffsetMin: clock.getUtcOffsetMin() };
  }
}
