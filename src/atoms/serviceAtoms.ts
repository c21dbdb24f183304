import { atom, type createStore } from "jotai/vanilla";

import type { Observable } from "../core/observable";

export type AppStore = ReturnType<typeof createStore>;

/** Creates an atom whose value `startApp` provides. */
export function createInjectedAtom<Value>(name: string) {
  const valueAtom = atom<{ value: Value } | null>(null);
  return atom(
    (get) => {
      const injected = get(valueAtom);
      if (!injected) {
        throw new Error(`atom "${name}" was read before startApp set it`);
      }
      return injected.value;
    },
    (_get, set, value: Value) => set(valueAtom, { value }),
  );
}

/** Creates an injected `serviceAtom`, and a `stateAtom` that follows the injected service's state. */
export function createServiceAtoms<Service extends Observable<unknown>>(name: string) {
  type State = ReturnType<Service["getState"]>;
  const instanceAtom = createInjectedAtom<Service>(name);
  const writableStateAtom = createInjectedAtom<State>(name);

  const serviceAtom = atom(
    (get) => get(instanceAtom),
    (_get, set, service: Observable<State> & Service) => {
      set(instanceAtom, service);
      set(writableStateAtom, service.getState());
      service.subscribe((state) => set(writableStateAtom, state));
    },
  );
  return { serviceAtom, stateAtom: atom((get) => get(writableStateAtom)) };
}
