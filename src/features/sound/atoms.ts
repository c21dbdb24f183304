import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { atom } from "jotai/vanilla";
import { selectAtom } from "jotai/vanilla/utils";

import { createServiceAtoms } from "../../atoms/serviceAtoms";
import { getLayerSetting, type LayerKey } from "../../models/soundMix";
import type { MixStore } from "./services/createMixStore";
import { getSelectedKey, getSelectedMix, isEditedPresetSelected } from "./services/mixLibrary";
import type { SoundPlayer } from "./services/startSoundPlayer";

const { serviceAtom, stateAtom: mixLibraryAtom } = createServiceAtoms<MixStore>("mixStore");
export const mixStoreAtom = serviceAtom;

export const { serviceAtom: soundPlayerAtom, stateAtom: playerStateAtom } =
  createServiceAtoms<SoundPlayer>("soundPlayer");

export const selectedMixAtom = atom((get) => getSelectedMix(get(mixLibraryAtom)));

export const selectedMixKeyAtom = atom((get) => getSelectedKey(get(mixLibraryAtom)));

export const isEditedPresetAtom = atom((get) => isEditedPresetSelected(get(mixLibraryAtom)));

// These compare by value, so that dragging one slider renders only its own row.
export const chimeSettingsAtom = selectAtom(
  selectedMixAtom,
  (mix) => omit(mix, ["layers"]),
  isEqual,
);

export function createLayerSettingAtom(key: LayerKey) {
  return selectAtom(selectedMixAtom, ({ layers }) => getLayerSetting(layers, key), isEqual);
}
