import { Linking } from "react-native";

import { HEALTH_ENTRY_TYPES, type HealthStore } from "../HealthStore";
import HealthKitStore from "./NativeHealthKitStore";

export const healthStore: HealthStore = {
  name: "appleHealth",

  async getAccess() {
    if (!(await HealthKitStore.isAvailable())) {
      return { isAvailable: false, writableTypes: [] };
    }
    const authorizedTypes = await HealthKitStore.getWritableTypes();
    return {
      isAvailable: true,
      writableTypes: HEALTH_ENTRY_TYPES.filter((type) => authorizedTypes.includes(type)),
    };
  },

  requestAccess: () => HealthKitStore.requestAuthorization(),
  writeEntry: ({ type, sessionId, startMs, endMs }) =>
    HealthKitStore.writeEntry(type, sessionId, startMs, endMs),
  deleteEntry: (type, sessionId) => HealthKitStore.deleteEntry(type, sessionId),
  openSettings: () => Linking.openURL("x-apple-health://"),
};
