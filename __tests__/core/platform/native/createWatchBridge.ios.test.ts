import * as WatchConnectivity from "react-native-watch-connectivity";

import { createWatchBridge } from "../../../../src/core/platform/native/createWatchBridge.ios";

jest.mock("react-native-watch-connectivity", () => ({
  getIsPaired: jest.fn(async () => true),
  getIsWatchAppInstalled: jest.fn(async () => true),
  getReachability: jest.fn(async () => false),
  sendMessage: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

function emitWatchEvent(eventName, payload?) {
  const [, listener] = WatchConnectivity.watchEvents.addListener.mock.calls.findLast(
    ([name]) => name === eventName,
  );
  listener(payload);
}

test("treats a watch without the app as not paired", async () => {
  WatchConnectivity.getIsWatchAppInstalled
    .mockResolvedValueOnce(false)
    .mockResolvedValueOnce(false);

  const bridge = createWatchBridge(jest.fn());
  await jest.advanceTimersByTimeAsync(1000);

  expect(bridge.status.getState().isPaired).toBe(false);
});

test("reports no missing watch while the session is still activating", async () => {
  WatchConnectivity.getIsPaired.mockResolvedValueOnce(false);

  const bridge = createWatchBridge(jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  expect(bridge.status.getState()).toBeNull();
});

test("refreshes the status when reachability changes", async () => {
  const bridge = createWatchBridge(jest.fn());
  WatchConnectivity.getReachability.mockResolvedValueOnce(true);

  emitWatchEvent("reachability", true);
  await jest.advanceTimersByTimeAsync(0);

  expect(bridge.status.getState()).toEqual({ isPaired: true, isReachable: true });
});

test.each([
  ["message", { json: "{}" }],
  ["user-info", [{ json: "{}" }]],
])("unwraps the JSON text of a %s event", (eventName, payload) => {
  const listener = jest.fn();
  createWatchBridge(jest.fn()).onMessage(listener);

  emitWatchEvent(eventName, payload);

  expect(listener.mock.calls).toEqual([["{}"]]);
});

test.each([
  ["sendMessage", "sendMessage"],
  ["updateContext", "updateApplicationContext"],
])("%s wraps its text for the library's %s", (methodName, libraryFunctionName) => {
  createWatchBridge(jest.fn())[methodName]("{}");

  expect(WatchConnectivity[libraryFunctionName].mock.lastCall[0]).toEqual({ json: "{}" });
});
