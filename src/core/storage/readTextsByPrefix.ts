import { chunk } from "es-toolkit/array";

import type { KeyValueStorage } from "../platform/KeyValueStorage";

/** SQLite on older Android versions binds at most 999 values in one query. */
const MAX_KEYS_PER_READ = 500;

export async function listKeysByPrefix(storage: KeyValueStorage, prefix: string) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Resolves with the text of each key that starts with `prefix`. Rejects if one is missing. */
export async function readTextsByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, string>> {
  const textByKey = new Map<string, string>();
  for (const keys of chunk(await listKeysByPrefix(storage, prefix), MAX_KEYS_PER_READ)) {
    const batch = await storage.getMany(keys);
    for (const key of keys) {
      const text = batch[key];
      if (typeof text !== "string") {
        throw new Error(`storage lists the key ${key} but returned no value for it`);
      }
      textByKey.set(key, text);
    }
  }
  return textByKey;
}
