// Loads the phone's entry point as iOS does for a watch message. Only native code is mocked.
import { WATCH_PROTOCOL_VERSION } from "@hapjang/contracts/watchMessages";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { renderAsync, screen } from "@testing-library/react-native";
import { omit } from "es-toolkit/object";
import { AppRegistry, AppState, DeviceEventEmitter, NativeModules } from "react-native";

import { name as appName } from "../app.json";
import { FakeClock } from "../dev/fakes/FakeClock";
import { buildBowSession } from "../dev/samples/buildSessions";
import { createSessionRepository } from "../src/core/records/createSessionRepository";

jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("react-native-app-auth", () => ({}));
jest.mock("react-native-audio-api", () => ({
  AudioManager: {
    addSystemEventListener: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
}));
jest.mock("react-native-config", () => ({}));
jest.mock("react-native-keychain", () => ({}));
jest.mock("react-native-localize", () => require("react-native-localize/mock"));
jest.mock("react-native-share", () => ({}));

const SESSION = buildBowSession();
const MESSAGE = {
  version: WATCH_PROTOCOL_VERSION,
  type: "bowSessionFinished",
  messageId: crypto.randomUUID(),
  session: omit(SESSION, ["kind", "source"]),
  heartRateSeries: [],
  bowsPerMinute: [],
};

NativeModules.WatchConnectivity = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getIsPaired: async () => true,
  getIsWatchAppInstalled: async () => true,
  getReachability: async () => true,
  getQueuedUserInfo: async () => ({}),
  dequeueUserInfo: jest.fn(),
  sendMessage: jest.fn(async () => ({})),
  updateApplicationContext: jest.fn(),
};
NativeModules.HealthKitStore = {
  isAvailable: async () => true,
  getWritableTypes: async () => ["workout", "mindfulness"],
  requestAuthorization: jest.fn(async () => {}),
  writeEntry: jest.fn(async () => {}),
};

beforeAll(async () => {
  jest.spyOn(AppRegistry, "registerComponent");
  jest.spyOn(console, "warn");
  AppState.currentState = "background";

  require("../index");
  // The message arrives before the database has loaded.
  DeviceEventEmitter.emit("WatchReceiveMessage", { json: JSON.stringify(MESSAGE) });
  await jest.advanceTimersByTimeAsync(0);
});

describe("a watch session that arrives with no screen mounted", () => {
  test("is stored", async () => {
    const repository = createSessionRepository(createAsyncStorage("hapjang"), new FakeClock());

    await repository.load();

    expect(repository.getState().bowSessions).toEqual([SESSION]);
  });

  test("is acknowledged", () => {
    const sentMessages = NativeModules.WatchConnectivity.sendMessage.mock.calls.map(([{ json }]) =>
      JSON.parse(json),
    );

    expect(sentMessages).toContainEqual({
      version: WATCH_PROTOCOL_VERSION,
      type: "acknowledged",
      messageId: MESSAGE.messageId,
    });
  });

  test("is written to the health store", () => {
    expect(NativeModules.HealthKitStore.writeEntry.mock.calls).toEqual([
      ["workout", SESSION.id, Date.parse(SESSION.startedAt), Date.parse(SESSION.endedAt)],
    ]);
  });

  test("opens no health permission prompt", () => {
    expect(NativeModules.HealthKitStore.requestAuthorization).not.toHaveBeenCalled();
  });

  test("makes no service report an error", () => {
    expect(console.warn).not.toHaveBeenCalled();
  });
});

test("the root registered under the app's name renders the welcome screen", async () => {
  const componentProviders = Object.fromEntries(AppRegistry.registerComponent.mock.calls);
  const Root = componentProviders[appName]();

  await renderAsync(<Root />);

  expect(screen.getByRole("button", { name: "Begin" })).toBeOnTheScreen();
});
