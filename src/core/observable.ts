import { createEmitter, type Unsubscribe } from "./emitter";

/** State that a service owns, and that other services and atoms can follow. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: (state: State) => void): Unsubscribe;
}

export interface WritableObservable<State> extends Observable<State> {
  /** Notifies the listeners unless `state` is identical to the current one. */
  setState(state: State): void;
}

export function createObservable<State>(initialState: State): WritableObservable<State> {
  const changes = createEmitter<State>();
  let currentState = initialState;
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      if (state !== currentState) {
        currentState = state;
        changes.emit(state);
      }
    },
  };
}
