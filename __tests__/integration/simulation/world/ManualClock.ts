import { FakeClock } from "../../../../dev/fakes/FakeClock";

/** Moves only in `advanceBy`, so that a seed gives the same times on every run. */
export class ManualClock extends FakeClock {
  private nowMs = Date.parse("2027-03-10T09:00:00+09:00");

  getNowMs(): number {
    return this.nowMs;
  }

  advanceBy(durationMs: number): void {
    this.nowMs += durationMs;
  }
}
