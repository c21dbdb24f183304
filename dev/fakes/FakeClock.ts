import { tzOffset } from "@date-fns/tz";

import type { Clock } from "../../src/core/platform/Clock";

/** Runs with `Date.now()`, and so with Jest's fake timers, from any start time in any time zone. */
export class FakeClock implements Clock {
  timeZone: string;
  private offsetMs = 0;

  constructor({ now, timeZone = "Asia/Seoul" }: { now?: string; timeZone?: string } = {}) {
    this.timeZone = timeZone;
    if (now) {
      this.setNow(now);
    }
  }

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  getUtcOffsetMin(epochMs = this.getNowMs()): number {
    return tzOffset(this.timeZone, new Date(epochMs));
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setNow(dateTime: string): void {
    this.offsetMs = Date.parse(dateTime) - Date.now();
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
