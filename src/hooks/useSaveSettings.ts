import { useAtomValue } from "jotai";

import { settingsStoreAtom } from "../atoms/preferenceAtoms";
import type { Settings } from "../models/settings";
import { useTrySave } from "./useTrySave";

export function useSaveSettings() {
  const settingsStore = useAtomValue(settingsStoreAtom);
  const trySave = useTrySave();

  return function saveSettings(changes: Partial<Settings>): Promise<boolean> {
    return trySave(settingsStore.update((settings) => ({ ...settings, ...changes })));
  };
}
