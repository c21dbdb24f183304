import type { StringMap } from "../fakes/FakeStorage";

/** Returns a view of the `localStorage` items whose keys start with `keyPrefix`. */
export function createBrowserMap(keyPrefix: string): StringMap {
  return {
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
    get: (key) => localStorage.getItem(keyPrefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(keyPrefix + key, value),
    delete: (key) => localStorage.removeItem(keyPrefix + key),
  };
}
