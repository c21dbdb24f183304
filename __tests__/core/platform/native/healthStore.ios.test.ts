import { TurboModuleRegistry } from "react-native";

const nativeModule = { isAvailable: jest.fn(), getWritableTypes: jest.fn(), writeEntry: jest.fn() };
jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeModule);

const { healthStore } = require("../../../../src/core/platform/native/healthStore.ios");

test("is unavailable on a device without HealthKit", async () => {
  nativeModule.isAvailable.mockResolvedValue(false);

  expect(await healthStore.getAccess()).toEqual({ isAvailable: false, writableTypes: [] });
});

test("lists the types that HealthKit has authorized", async () => {
  nativeModule.isAvailable.mockResolvedValue(true);
  nativeModule.getWritableTypes.mockResolvedValue(["mindfulness"]);

  expect(await healthStore.getAccess()).toEqual({
    isAvailable: true,
    writableTypes: ["mindfulness"],
  });
});

test("passes an entry's fields in the order of the module's spec", async () => {
  await healthStore.writeEntry({ type: "workout", sessionId: "session-1", startMs: 1, endMs: 2 });

  expect(nativeModule.writeEntry).toHaveBeenCalledWith("workout", "session-1", 1, 2);
});
