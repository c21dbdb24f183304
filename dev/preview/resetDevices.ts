import type { SampleName } from "../samples/seedSample";

const RESET_FLAG_KEY = "hapjang.isResetRequested";

/**
 * Reloads the page with `sampleName`. The app writes until it unloads, so storage is cleared after
 * the reload, by `clearStorageAfterReset`.
 */
export function resetDevices(sampleName: SampleName): void {
  const query = new URLSearchParams(location.search);
  query.set("sample", sampleName);
  sessionStorage.setItem(RESET_FLAG_KEY, "true");
  location.replace(`?${query}`);
}

export function clearStorageAfterReset(): void {
  if (sessionStorage.getItem(RESET_FLAG_KEY)) {
    sessionStorage.removeItem(RESET_FLAG_KEY);
    localStorage.clear();
  }
}
