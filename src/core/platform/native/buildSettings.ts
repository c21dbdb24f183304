import Config from "react-native-config";

type BuildSettingName = "API_BASE_URL" | "GOOGLE_IOS_CLIENT_ID" | "GOOGLE_ANDROID_CLIENT_ID";

/** Returns a value of `.env`, or "" when it is unset: the app works without a server. */
export function getBuildSetting(name: BuildSettingName): string {
  return Config[name]?.trim() ?? "";
}

export function getApiBaseUrl(): string {
  return getBuildSetting("API_BASE_URL").replace(/\/+$/, "");
}
