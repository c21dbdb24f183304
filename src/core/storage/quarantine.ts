import type { KeyValueStorage } from "../platform/KeyValueStorage";

const KEY_PREFIX = "quarantine/";

async function countKeys(storage: KeyValueStorage, prefix: string): Promise<number> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).length;
}

/** Copies each of `texts`, which failed validation under `sourceKey`, to a key of its own. */
export async function quarantineTexts(
  storage: KeyValueStorage,
  sourceKey: string,
  texts: string[],
): Promise<void> {
  const prefix = `${KEY_PREFIX}${sourceKey}/`;
  const firstIndex = await countKeys(storage, prefix);
  await storage.setMany(
    Object.fromEntries(texts.map((text, index) => [`${prefix}${firstIndex + index}`, text])),
  );
}

export function countQuarantinedTexts(storage: KeyValueStorage): Promise<number> {
  return countKeys(storage, KEY_PREFIX);
}
