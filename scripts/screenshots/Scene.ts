import type { TFunction } from "i18next";
import type { Locator } from "playwright-core";

import type { Language } from "../../src/models/settings";
import type { DeviceOptions, Preview, PreviewDevice } from "../browser/startPreview";

export interface SceneContext extends PreviewDevice {
  preview: Preview;
  language: Language;
  t: TFunction;
}

/** One state of one screen. Each file in `scenes/` exports a list of them as `scenes`. */
export interface Scene extends Pick<DeviceOptions, "sample" | "storageFault"> {
  name: string;
  /** Makes the phone this tall, to show all of a screen that scrolls. */
  height?: number;
  /** Captures this element of a wide window, once for each language, in place of the phone. */
  getTarget?(context: SceneContext): Locator;
  /** Drives the app from its first screen to the state. */
  prepare?(context: SceneContext): Promise<unknown>;
}
