import { difference } from "es-toolkit/array";

import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { listKeysByPrefix, readTextsByPrefix } from "./readTextsByPrefix";

const KEY_PREFIX = "quarantine/";

/**
 * Copies each of `texts`, which failed validation under `sourceKey`, to a key of its own. A text
 * that an interrupted load has already copied is skipped.
 */
export async function quarantineTexts(
  storage: KeyValueStorage,
  sourceKey: string,
  texts: string[],
): Promise<void> {
  const prefix = `${KEY_PREFIX}${sourceKey}/`;
  const copiedTextByKey = await readTextsByPrefix(storage, prefix);
  const newEntries = difference(texts, [...copiedTextByKey.values()]).map((text, index) => [
    `${prefix}${copiedTextByKey.size + index}`,
    text,
  ]);
  await storage.setMany(Object.fromEntries(newEntries));
}

export async function countQuarantinedTexts(storage: KeyValueStorage): Promise<number> {
  const keys = await listKeysByPrefix(storage, KEY_PREFIX);
  return keys.length;
}
