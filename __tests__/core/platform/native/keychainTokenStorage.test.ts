import { getGenericPassword, setGenericPassword } from "react-native-keychain";

import { keychainTokenStorage } from "../../../../src/core/platform/native/keychainTokenStorage";

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test("stores the token on this device only, readable while it is locked", async () => {
  setGenericPassword.mockResolvedValue({});

  await keychainTokenStorage.writeToken("token");

  expect(setGenericPassword.mock.lastCall).toMatchObject([
    "session",
    "token",
    { accessible: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  ]);
});

test("rejects when the keychain refuses the token", async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychainTokenStorage.writeToken("token")).rejects.toThrow("keychain");
});

test("reads an empty keychain as no token", async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychainTokenStorage.readToken()).toBeNull();
});
