import { useAtomValue } from "jotai";

import { useTrySave } from "../../../hooks/useTrySave";
import { mixStoreAtom } from "../atoms";
import type { MixLibrary } from "../services/mixLibrary";

export function useEditMixLibrary() {
  const mixStore = useAtomValue(mixStoreAtom);
  const trySave = useTrySave();

  return function editMixLibrary(
    getNextLibrary: (library: MixLibrary) => MixLibrary,
  ): Promise<boolean> {
    return trySave(mixStore.update(getNextLibrary));
  };
}
