import { idSchema } from "@hapjang/contracts/primitives";
import { sortBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { z } from "zod";

import {
  CUSTOM_MIX_ID,
  DEFAULT_MIX,
  DEFAULT_MIX_ID,
  getLayerSetting,
  type LayerKey,
  type LayerSetting,
  PRESET_KEYS,
  PRESET_MIXES,
  type SoundMix,
  soundMixSchema,
} from "../../../models/soundMix";

export const MIX_KEYS = [...PRESET_KEYS, "custom"] as const;
export type MixKey = (typeof MIX_KEYS)[number];

export type MixChanges = Partial<Omit<SoundMix, "id">>;
export type LayerChanges = Partial<Omit<LayerSetting, "key">>;

const mixLibrarySchema = z.object({
  selectedId: idSchema,
  /** The custom mix, and each preset that the user has adjusted. */
  editedMixes: z.array(soundMixSchema),
});
export type MixLibrary = z.infer<typeof mixLibrarySchema>;

export const mixLibraryDefinition = {
  key: "soundMixes",
  schema: mixLibrarySchema,
  defaultValue: { selectedId: DEFAULT_MIX_ID, editedMixes: [] },
};

export function getSelectedMix({ selectedId, editedMixes }: MixLibrary): SoundMix {
  return (
    [...editedMixes, ...Object.values(PRESET_MIXES)].find(({ id }) => id === selectedId) ??
    DEFAULT_MIX
  );
}

export function getSelectedKey({ selectedId }: MixLibrary): MixKey {
  return PRESET_KEYS.find((key) => PRESET_MIXES[key].id === selectedId) ?? "custom";
}

/** Drops what cannot be heard: silent layers and the order of layers. */
function normalizeMix(mix: SoundMix): SoundMix {
  const audibleLayers = mix.layers.filter(({ volume }) => volume > 0);
  return { ...mix, layers: sortBy(audibleLayers, ["key"]) };
}

export function isEditedPresetSelected(library: MixLibrary): boolean {
  const key = getSelectedKey(library);
  return (
    key !== "custom" &&
    !isEqual(normalizeMix(getSelectedMix(library)), normalizeMix(PRESET_MIXES[key]))
  );
}

function storeAndSelectMix({ editedMixes }: MixLibrary, mix: SoundMix): MixLibrary {
  return {
    selectedId: mix.id,
    editedMixes: [...editedMixes.filter(({ id }) => id !== mix.id), mix],
  };
}

/** At its first selection, the custom mix starts as a copy of the selected mix. */
export function selectMix(library: MixLibrary, key: MixKey): MixLibrary {
  if (key !== "custom") {
    return { ...library, selectedId: PRESET_MIXES[key].id };
  }
  const customMix = library.editedMixes.find(({ id }) => id === CUSTOM_MIX_ID);
  return storeAndSelectMix(library, customMix ?? { ...getSelectedMix(library), id: CUSTOM_MIX_ID });
}

export function editSelectedMix(library: MixLibrary, changes: MixChanges): MixLibrary {
  const mix = getSelectedMix(library);
  const editedMix = { ...mix, ...changes };
  return isEqual(editedMix, mix) ? library : storeAndSelectMix(library, editedMix);
}

export function editLayer(library: MixLibrary, key: LayerKey, changes: LayerChanges): MixLibrary {
  const { layers } = getSelectedMix(library);
  return editSelectedMix(library, {
    layers: [
      ...layers.filter((layer) => layer.key !== key),
      { ...getLayerSetting(layers, key), ...changes },
    ],
  });
}

export function resetSelectedPreset({ selectedId, editedMixes }: MixLibrary): MixLibrary {
  return { selectedId, editedMixes: editedMixes.filter(({ id }) => id !== selectedId) };
}

/** Moves the selected preset's adjustments to the custom mix. */
export function saveAsCustomMix(library: MixLibrary): MixLibrary {
  return storeAndSelectMix(resetSelectedPreset(library), {
    ...getSelectedMix(library),
    id: CUSTOM_MIX_ID,
  });
}
