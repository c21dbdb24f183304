import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

import type { TokenStorage } from "../TokenStorage";

const service = "app.hapjang.session";

export const keychainTokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    // A watch message starts a backup while the phone is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword("session", token, { service, accessible }))) {
      throw new Error(`the keychain did not store the item of service ${service}`);
    }
  },

  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
