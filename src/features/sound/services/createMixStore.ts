import { Mutex } from "async-mutex";

import { createObservable } from "../../../core/observable";
import type { LocalDatabase } from "../../../core/storage/localDatabase";
import type { StoredValue } from "../../../core/storage/storedValue";
import { type MixLibrary, mixLibraryDefinition } from "./mixLibrary";

export type MixStore = StoredValue<MixLibrary>;

/**
 * Unlike other stored values, it publishes a change before storing it, so that a slider is heard at
 * once. It skips a write that a later change supersedes, and reverts if a write fails.
 */
export function createMixStore(database: LocalDatabase): MixStore {
  const storedLibrary = database.createValue(mixLibraryDefinition);
  const { getState, setState, subscribe } = createObservable(storedLibrary.getState());
  const writeMutex = new Mutex();
  let unsavedLibrary: MixLibrary | null = null;

  const publishLibrary = () => setState(unsavedLibrary ?? storedLibrary.getState());
  storedLibrary.subscribe(publishLibrary);

  async function writeUnlessSuperseded(library: MixLibrary) {
    if (library === unsavedLibrary) {
      await storedLibrary.update(() => library);
    }
  }

  async function update(getNextLibrary: (library: MixLibrary) => MixLibrary) {
    const library = getNextLibrary(getState());
    unsavedLibrary = library;
    publishLibrary();
    try {
      await writeMutex.runExclusive(() => writeUnlessSuperseded(library));
    } finally {
      if (library === unsavedLibrary) {
        unsavedLibrary = null;
        publishLibrary();
      }
    }
  }

  return { getState, subscribe, load: storedLibrary.load, update };
}
