/** English and Korean group digits alike: `3,000`. */
export function formatCount(count: number): string {
  return count.toLocaleString("en");
}

/** Returns `12:48` up to and including 60 minutes, and `1:02:48` above. */
export function formatElapsedTime(durationSec: number): string {
  const padDigits = (value: number) => String(value).padStart(2, "0");
  const minutes = Math.floor(durationSec / 60);
  const seconds = padDigits(durationSec % 60);
  return durationSec <= 3600
    ? `${minutes}:${seconds}`
    : `${Math.floor(minutes / 60)}:${padDigits(minutes % 60)}:${seconds}`;
}
