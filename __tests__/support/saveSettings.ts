import { act } from "@testing-library/react-native";

import { settingsStoreAtom } from "../../src/atoms/preferenceAtoms";
import type { AppStore } from "../../src/atoms/serviceAtoms";
import type { Settings } from "../../src/models/settings";

/** Changes the settings of a rendered app without opening the Settings screen. */
export function saveSettings(store: AppStore, changes: Partial<Settings>) {
  return act(() =>
    store.get(settingsStoreAtom).update((settings) => ({ ...settings, ...changes })),
  );
}
