import { createObservable } from "../../src/core/observable";
import type { DeviceServices } from "../../src/core/platform/DeviceServices";
import { FakeClock } from "./FakeClock";
import { FakeStorage } from "./FakeStorage";
import { FakeWatchLink } from "./FakeWatchLink";

function createDefaultServices() {
  return {
    clock: new FakeClock(),
    generateId: (): string => crypto.randomUUID(),
    getPreferredLocales: () => ["en-US"],
    isForeground: createObservable<boolean>(true),
    isOnline: createObservable<boolean>(true),
    reportError: (message: string, cause: unknown) => console.info(message, cause),
    storage: new FakeStorage(),
    watchBridge: new FakeWatchLink(),
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultServices(), ...overrides };
}
