import { Mutex } from "async-mutex";
import type { z } from "zod";

import { createObservable, type Observable } from "../observable";
import { parseValidatedJson } from "../parseValidatedJson";
import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { memoizeSuccess } from "./memoizeSuccess";
import { quarantineTexts } from "./quarantine";

export interface StoredValueDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

/** One JSON value under one key. Its state is `defaultValue` until `load` resolves. */
export interface StoredValue<Value> extends Observable<Value> {
  load(): Promise<void>;
  /** Stores the next value, then publishes it. Rejects and changes nothing if the write fails. */
  update(getNextValue: (value: Value) => Value): Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  { key, schema, defaultValue }: StoredValueDefinition<Value>,
): StoredValue<Value> {
  const { getState, setState, subscribe } = createObservable<Value>(defaultValue);
  const writeMutex = new Mutex();

  const load = memoizeSuccess(async () => {
    const { [key]: text } = await storage.getMany([key]);
    if (!text) {
      return;
    }
    const value = parseValidatedJson(text, schema);
    if (value === undefined) {
      await quarantineTexts(storage, key, [text]);
      await storage.removeMany([key]);
    } else {
      setState(value);
    }
  });

  function update(getNextValue: (value: Value) => Value) {
    return writeMutex.runExclusive(async () => {
      await load();
      const nextValue = schema.parse(getNextValue(getState()));
      await storage.setMany({ [key]: JSON.stringify(nextValue) });
      setState(nextValue);
    });
  }

  return { getState, subscribe, load, update };
}
