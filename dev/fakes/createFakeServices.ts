import { createObservable } from "../../src/core/observable";
import type { DeviceServices } from "../../src/core/platform/DeviceServices";
import type { GroupSocket } from "../../src/core/platform/GroupSocket";
import { FakePushGateway } from "../FakePushGateway";
import { FakeAudioOutput } from "./FakeAudioOutput";
import { FakeClock } from "./FakeClock";
import { FakeFileSharing } from "./FakeFileSharing";
import { FakeGroupSocket } from "./FakeGroupSocket";
import { FakeHealthStore } from "./FakeHealthStore";
import { FakeNotifications } from "./FakeNotifications";
import { FakeSignIn } from "./FakeSignIn";
import { FakeStorage } from "./FakeStorage";
import { FakeTokenStorage } from "./FakeTokenStorage";
import { FakeWatchLink } from "./FakeWatchLink";

function createDefaultServices() {
  return {
    apiBaseUrl: "",
    audioOutput: new FakeAudioOutput(),
    clock: new FakeClock(),
    fileSharing: new FakeFileSharing(),
    generateId: (): string => crypto.randomUUID(),
    getPreferredLocales: () => ["en-US"],
    groupSocket: new FakeGroupSocket() as GroupSocket,
    healthStore: new FakeHealthStore(),
    isForeground: createObservable<boolean>(true),
    isOnline: createObservable<boolean>(true),
    notifications: new FakeNotifications(),
    pushGateway: new FakePushGateway(),
    reportError: (message: string, cause: unknown) => console.info(message, cause),
    signIn: new FakeSignIn(),
    storage: new FakeStorage(),
    tokenStorage: new FakeTokenStorage(),
    watchBridge: new FakeWatchLink(),
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultServices(), ...overrides };
}
