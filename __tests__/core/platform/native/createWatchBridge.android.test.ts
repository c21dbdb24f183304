import { TurboModuleRegistry } from "react-native";

const nativeModule = {
  getStatus: async () => ({ isPaired: true, isReachable: false }),
  sendMessage: jest.fn(async () => {}),
  updateContext: jest.fn(async () => {}),
  takeMessages: jest.fn(async () => []),
  onMessagesAvailable: jest.fn(),
  onStatusChanged: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeModule);

const {
  createWatchBridge,
} = require("../../../../src/core/platform/native/createWatchBridge.android");

test("publishes the status that the module reports", async () => {
  const bridge = createWatchBridge(jest.fn());

  await jest.runAllTimersAsync();

  expect(bridge.status.getState()).toEqual({ isPaired: true, isReachable: false });
});

test("delivers the messages that arrived before JavaScript started", async () => {
  const listener = jest.fn();
  nativeModule.takeMessages.mockResolvedValueOnce(["first", "second"]);

  createWatchBridge(jest.fn()).onMessage(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([["first"], ["second"]]);
});

test("delivers a later message when the module signals it", async () => {
  const listener = jest.fn();
  createWatchBridge(jest.fn()).onMessage(listener);
  nativeModule.takeMessages.mockResolvedValueOnce(["later"]);

  nativeModule.onMessagesAvailable.mock.lastCall[0]();
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([["later"]]);
});

test.each(["sendMessage", "updateContext"])("reports a failed %s", async (methodName) => {
  const reportError = jest.fn();
  const error = new Error("no connected node");
  nativeModule[methodName].mockRejectedValueOnce(error);

  createWatchBridge(reportError)[methodName]("{}");
  await jest.runAllTimersAsync();

  expect(reportError).toHaveBeenCalledWith(expect.any(String), error);
});
