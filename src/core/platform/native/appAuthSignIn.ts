import {
  APPLE_APP_REDIRECT_URL,
  APPLE_AUTHORIZE_PATH,
  type SignInCredential,
  signInCredentialSchema,
  signInEndpoint,
} from "@hapjang/contracts/api/auth";
import { Platform } from "react-native";
import { authorize } from "react-native-app-auth";

import type { SignIn } from "../SignIn";
import { getApiBaseUrl, getBuildSetting } from "./buildSettings";

const GOOGLE_REDIRECT_URL = "app.hapjang:/oauth/google";

/** AppAuth gives a closed browser no code of its own. On iOS the words around -3 are localised. */
const CANCELLATION_MESSAGE_PATTERN = /User cancelled flow|org\.openid\.appauth\.general\D+-3\b/;

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    (("code" in error && error.code === "access_denied") ||
      CANCELLATION_MESSAGE_PATTERN.test(error.message))
  );
}

async function authorizeWithGoogle(nonce: string): Promise<SignInCredential> {
  const { idToken } = await authorize({
    issuer: "https://accounts.google.com",
    clientId: getBuildSetting(
      Platform.OS === "ios" ? "GOOGLE_IOS_CLIENT_ID" : "GOOGLE_ANDROID_CLIENT_ID",
    ),
    redirectUrl: GOOGLE_REDIRECT_URL,
    scopes: ["openid"],
    additionalParameters: { nonce, prompt: "select_account" },
  });
  return { provider: "google", idToken };
}

/** The server forwards the browser to Apple, and later exchanges the code with its client secret. */
async function authorizeWithApple(nonce: string): Promise<SignInCredential> {
  const { authorizationCode, codeVerifier } = await authorize({
    serviceConfiguration: {
      authorizationEndpoint: getApiBaseUrl() + APPLE_AUTHORIZE_PATH,
      // The library requires this address, but does not call it with `skipCodeExchange`.
      tokenEndpoint: getApiBaseUrl() + signInEndpoint.path,
    },
    clientId: "app.hapjang",
    redirectUrl: APPLE_APP_REDIRECT_URL,
    scopes: ["openid"],
    additionalParameters: { nonce },
    skipCodeExchange: true,
  });
  return signInCredentialSchema.parse({ provider: "apple", code: authorizationCode, codeVerifier });
}

export const appAuthSignIn: SignIn = {
  async requestCredential(provider, nonce) {
    try {
      return await (provider === "apple" ? authorizeWithApple(nonce) : authorizeWithGoogle(nonce));
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
