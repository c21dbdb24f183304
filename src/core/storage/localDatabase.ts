import { createObservable, type Observable } from "../observable";
import type { KeyValueStorage } from "../platform/KeyValueStorage";
import type { ReportError } from "../platform/ReportError";
import { guardFormatVersion, NewerFormatError } from "./formatVersion";
import { countQuarantinedTexts } from "./quarantine";
import { createStoredValue, type StoredValue, type StoredValueDefinition } from "./storedValue";

interface DatabaseState {
  status: "loading" | "ready" | "failed" | "newerFormat";
  quarantinedCount: number;
}

interface Loadable {
  load(): Promise<void>;
}

/** Everything stored on the phone. No screen shows until all of it has loaded. */
export interface LocalDatabase extends Observable<DatabaseState> {
  createValue<Value>(definition: StoredValueDefinition<Value>): StoredValue<Value>;
  /** Adds a store that manages several keys itself. */
  createStore<Store extends Loadable>(create: (storage: KeyValueStorage) => Store): Store;
  /** Loads every store created so far and publishes the outcome. Call it again to retry. */
  load(): Promise<void>;
}

export function createLocalDatabase(
  deviceStorage: KeyValueStorage,
  reportError: ReportError,
): LocalDatabase {
  const storage = guardFormatVersion(deviceStorage);
  const stores: Loadable[] = [];
  const { getState, setState, subscribe } = createObservable<DatabaseState>({
    status: "loading",
    quarantinedCount: 0,
  });

  const createStore: LocalDatabase["createStore"] = (create) => {
    const store = create(storage);
    stores.push(store);
    return store;
  };

  async function load() {
    setState({ status: "loading", quarantinedCount: 0 });
    try {
      await Promise.all(stores.map((store) => store.load()));
      setState({ status: "ready", quarantinedCount: await countQuarantinedTexts(storage) });
    } catch (error) {
      reportError("Loading the local database failed", error);
      const status = error instanceof NewerFormatError ? "newerFormat" : "failed";
      setState({ status, quarantinedCount: 0 });
    }
  }

  return {
    getState,
    subscribe,
    load,
    createStore,
    createValue: (definition) => createStore(() => createStoredValue(storage, definition)),
  };
}
