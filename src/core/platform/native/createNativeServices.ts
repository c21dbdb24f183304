import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { getLocales } from "react-native-localize";
import { v4 as generateUuid } from "uuid";

import { createGroupSocket } from "../../api/createGroupSocket";
import { createSocketPushGateway } from "../../api/createSocketPushGateway";
import type { DeviceServices } from "../DeviceServices";
import type { ReportError } from "../ReportError";
import { appAuthSignIn } from "./appAuthSignIn";
import { getApiBaseUrl } from "./buildSettings";
import { createAudioOutput } from "./createAudioOutput";
import { createWatchBridge } from "./createWatchBridge";
import { observeForeground, observeNetwork } from "./deviceState";
import { healthStore } from "./healthStore";
import { keychainTokenStorage } from "./keychainTokenStorage";
import { createNotifeeNotifications } from "./notifeeNotifications";
import { systemClock } from "./systemClock";
import { systemFileSharing } from "./systemFileSharing";

const reportError: ReportError = (message, cause) => console.warn(message, cause);

export function createNativeServices(): DeviceServices {
  const apiBaseUrl = getApiBaseUrl();
  const groupSocket = createGroupSocket(apiBaseUrl);
  const isForeground = observeForeground();
  const storage = createAsyncStorage("hapjang");
  return {
    apiBaseUrl,
    audioOutput: createAudioOutput(),
    clock: systemClock,
    fileSharing: systemFileSharing,
    generateId: () => generateUuid(),
    getPreferredLocales: () => getLocales().map(({ languageTag }) => languageTag),
    groupSocket,
    healthStore,
    isForeground,
    isOnline: observeNetwork(),
    notifications: createNotifeeNotifications({ isForeground, reportError, storage }),
    pushGateway: createSocketPushGateway(groupSocket),
    reportError,
    signIn: appAuthSignIn,
    storage,
    tokenStorage: keychainTokenStorage,
    watchBridge: createWatchBridge(reportError),
  };
}
