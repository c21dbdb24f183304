export interface Clock {
  getNowMs(): number;
  /** Minutes east of UTC in the device's time zone at `epochMs`, by default now: 540 in Seoul. */
  getUtcOffsetMin(epochMs?: number): number;
  /** An IANA name such as `Asia/Seoul`. */
  getTimeZone(): string;
}
