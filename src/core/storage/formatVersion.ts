import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { memoizeSuccess } from "./memoizeSuccess";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "formatVersion";

export class NewerFormatError extends Error {}

/** Wraps `storage` so that nothing is read or written once a newer release has changed the format. */
export function guardFormatVersion(storage: KeyValueStorage): KeyValueStorage {
  const checkVersion = memoizeSuccess(async () => {
    const { [FORMAT_VERSION_KEY]: storedVersion } = await storage.getMany([FORMAT_VERSION_KEY]);
    if (!storedVersion) {
      await storage.setMany({ [FORMAT_VERSION_KEY]: String(FORMAT_VERSION) });
    } else if (Number(storedVersion) > FORMAT_VERSION) {
      throw new NewerFormatError(
        `formatVersion must be at most ${FORMAT_VERSION}, got ${storedVersion}`,
      );
    }
  });

  return {
    getAllKeys: () => checkVersion().then(() => storage.getAllKeys()),
    getMany: (keys) => checkVersion().then(() => storage.getMany(keys)),
    setMany: (entries) => checkVersion().then(() => storage.setMany(entries)),
    removeMany: (keys) => checkVersion().then(() => storage.removeMany(keys)),
  };
}
