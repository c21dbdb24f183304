import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import {
  observeForeground,
  observeNetwork,
} from "../../../../src/core/platform/native/deviceState";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  [["active", "background"], false],
  [["background", "active"], true],
  [["active", "inactive"], true],
])("after the app states %j, isForeground is %s", (appStates, expected) => {
  const isForeground = observeForeground();
  const [, listener] = AppState.addEventListener.mock.lastCall;

  appStates.forEach((appState) => listener(appState));

  expect(isForeground.getState()).toBe(expected);
});

test.each([
  [false, false],
  [null, true],
])("when isConnected is %s, isOnline is %s", (isConnected, expected) => {
  const isOnline = observeNetwork();
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected });

  expect(isOnline.getState()).toBe(expected);
});

test("turns off NetInfo's requests to a third-party server", () => {
  observeNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
