import { Platform } from "react-native";
import { authorize } from "react-native-app-auth";

import { appAuthSignIn } from "../../../../src/core/platform/native/appAuthSignIn";

jest.mock("react-native-app-auth", () => ({ authorize: jest.fn() }));
jest.mock("react-native-config", () => ({
  API_BASE_URL: "https://api.example.org/",
  GOOGLE_IOS_CLIENT_ID: "ios-client",
  GOOGLE_ANDROID_CLIENT_ID: "android-client",
}));

describe("Google", () => {
  beforeEach(() => {
    authorize.mockResolvedValue({ idToken: "id-token", accessToken: "access-token" });
  });

  test.each(["ios", "android"])(
    "is asked with the %s client and the server's nonce",
    async (os) => {
      jest.replaceProperty(Platform, "OS", os);

      await appAuthSignIn.requestCredential("google", "nonce");

      expect(authorize.mock.lastCall[0]).toMatchObject({
        clientId: `${os}-client`,
        scopes: ["openid"],
        additionalParameters: { nonce: "nonce" },
      });
    },
  );

  test("gives its ID token as the credential", async () => {
    expect(await appAuthSignIn.requestCredential("google", "nonce")).toEqual({
      provider: "google",
      idToken: "id-token",
    });
  });
});

describe("Apple", () => {
  const codeVerifier = "v".repeat(43);

  beforeEach(() => {
    authorize.mockResolvedValue({ authorizationCode: "code", codeVerifier });
  });

  test("is asked through the server, which also exchanges the code", async () => {
    await appAuthSignIn.requestCredential("apple", "nonce");

    expect(authorize.mock.lastCall[0]).toMatchObject({
      serviceConfiguration: {
        authorizationEndpoint: "https://api.example.org/auth/apple/authorize",
      },
      skipCodeExchange: true,
    });
  });

  test("gives its code and verifier as the credential", async () => {
    expect(await appAuthSignIn.requestCredential("apple", "nonce")).toEqual({
      provider: "apple",
      code: "code",
      codeVerifier,
    });
  });
});

test.each([
  ["authentication_error", "User cancelled flow"],
  [
    "authentication_failed",
    "The operation couldn’t be completed. (org.openid.appauth.general error -3.)",
  ],
  ["authentication_failed", "작업을 완료할 수 없습니다.(org.openid.appauth.general 오류 -3.)"],
  ["access_denied", "access_denied"],
])("treats %s with “%s” as a cancellation", async (code, message) => {
  authorize.mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await appAuthSignIn.requestCredential("google", "nonce")).toBeNull();
});

test("rejects with any other failure", async () => {
  authorize.mockRejectedValue(new Error("Network error"));

  await expect(appAuthSignIn.requestCredential("google", "nonce")).rejects.toThrow("Network error");
});
