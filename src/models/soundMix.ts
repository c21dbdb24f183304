import { MAX_VOLUME } from "@hapjang/contracts/limits";
import { idSchema } from "@hapjang/contracts/primitives";
import { z } from "zod";

export const AMBIENT_LAYER_KEYS = [
  "rain",
  "water",
  "wind",
  "waves",
  "insects",
  "campfire",
  "drone",
] as const;
export const ACCENT_LAYER_KEYS = ["bowl", "windChime", "knocker", "birds"] as const;
export const LAYER_KEYS = [...AMBIENT_LAYER_KEYS, ...ACCENT_LAYER_KEYS] as const;
export type LayerKey = (typeof LAYER_KEYS)[number];

/** How often an accent sounds, or the density of an ambient layer's events. */
export const LAYER_FREQUENCIES = ["rare", "sometimes", "often"] as const;
export type LayerFrequency = (typeof LAYER_FREQUENCIES)[number];

export const CHIME_KEYS = ["bell", "clapper", "tingsha", "bowl"] as const;
export type ChimeKey = (typeof CHIME_KEYS)[number];
export const CHIME_OPTIONS = [...CHIME_KEYS, "off"] as const;
export type ChimeOption = (typeof CHIME_OPTIONS)[number];

export const END_REPEAT_OPTIONS = [1, 2, 3] as const;
export const BELL_INTERVAL_OPTIONS_MIN = [5, 10, 15, 30] as const;

const layerSettingSchema = z.object({
  key: z.enum(LAYER_KEYS),
  volume: z.int().min(0).max(MAX_VOLUME),
  frequency: z.enum(LAYER_FREQUENCIES),
});
export type LayerSetting = z.infer<typeof layerSettingSchema>;

export const soundMixSchema = z.object({
  id: idSchema,
  /** A layer that is not listed is silent. */
  layers: z.array(layerSettingSchema),
  startChime: z.enum(CHIME_OPTIONS),
  endChime: z.enum(CHIME_OPTIONS),
  endRepeats: z.literal(END_REPEAT_OPTIONS),
  /** The minutes between bells during a meditation, or null for none. */
  bellIntervalMin: z.literal(BELL_INTERVAL_OPTIONS_MIN).nullable(),
});
export type SoundMix = z.infer<typeof soundMixSchema>;

export const PRESET_KEYS = ["templeRain", "mountainDawn", "nightShore"] as const;
type PresetKey = (typeof PRESET_KEYS)[number];

export const PRESET_MIXES: Record<PresetKey, SoundMix> = {
  templeRain: {
    id: "b1dd6c4f-7f37-4764-9fd5-928c0b570298",
    layers: [
      { key: "rain", volume: 70, frequency: "sometimes" },
      { key: "wind", volume: 25, frequency: "rare" },
      { key: "drone", volume: 40, frequency: "sometimes" },
      { key: "bowl", volume: 55, frequency: "sometimes" },
      { key: "knocker", volume: 40, frequency: "rare" },
    ],
    startChime: "bell",
    endChime: "bell",
    endRepeats: 3,
    bellIntervalMin: null,
  },
  mountainDawn: {
    id: "a115860c-9616-4620-8b9c-a948bd22ad34",
    layers: [
      { key: "water", volume: 60, frequency: "sometimes" },
      { key: "wind", volume: 45, frequency: "sometimes" },
      { key: "drone", volume: 30, frequency: "rare" },
      { key: "windChime", volume: 45, frequency: "rare" },
      { key: "birds", volume: 60, frequency: "often" },
    ],
    startChime: "clapper",
    endChime: "clapper",
    endRepeats: 3,
    bellIntervalMin: null,
  },
  nightShore: {
    id: "a44b45ad-293f-4b82-9ca7-c6116a156aa1",
    layers: [
      { key: "waves", volume: 70, frequency: "sometimes" },
      { key: "insects", volume: 35, frequency: "sometimes" },
      { key: "campfire", volume: 55, frequency: "sometimes" },
      { key: "drone", volume: 35, frequency: "rare" },
      { key: "bowl", volume: 35, frequency: "rare" },
    ],
    startChime: "tingsha",
    endChime: "bowl",
    endRepeats: 2,
    bellIntervalMin: null,
  },
};

export const DEFAULT_MIX = PRESET_MIXES.templeRain;
export const DEFAULT_MIX_ID = DEFAULT_MIX.id;
/** The id of the user's own saved mix. */
export const CUSTOM_MIX_ID = "3273df32-380e-4550-b25e-7c8afbf1f2ce";

export function getLayerSetting(layers: readonly LayerSetting[], key: LayerKey): LayerSetting {
  return layers.find((layer) => layer.key === key) ?? { key, volume: 0, frequency: "sometimes" };
}
