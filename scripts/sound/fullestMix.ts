import { MAX_VOLUME } from "@hapjang/contracts/limits";

import { LAYER_KEYS, type LayerSetting } from "../../src/models/soundMix";

/** The loudest and most expensive setting of the mixer. */
export const FULLEST_LAYERS: LayerSetting[] = LAYER_KEYS.map((key) => ({
  key,
  volume: MAX_VOLUME,
  frequency: "often",
}));
