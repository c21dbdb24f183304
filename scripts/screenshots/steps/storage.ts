import { mapValues } from "es-toolkit/object";

import type { SceneContext } from "../Scene";

/** Stores each value as JSON under its key, and restarts the app. */
export async function restartWithValues(
  { page }: SceneContext,
  valueByKey: Record<string, unknown>,
) {
  await page.evaluate(
    (entries) => window.hapjang.services.storage.setMany(entries),
    mapValues(valueByKey, (value) => JSON.stringify(value)),
  );
  await page.reload();
}
