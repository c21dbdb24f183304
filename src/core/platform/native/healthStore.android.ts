import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MindfulnessSessionType,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";

import { HEALTH_ENTRY_TYPES, type HealthStore } from "../HealthStore";

const RECORD_FIELDS = {
  workout: { recordType: "ExerciseSession", exerciseType: ExerciseType.OTHER_WORKOUT },
  mindfulness: {
    recordType: "MindfulnessSession",
    mindfulnessSessionType: MindfulnessSessionType.MEDITATION,
  },
} as const;

/** `getAccess` creates the library's client, so it must be the first call. */
export const healthStore: HealthStore = {
  name: "healthConnect",

  async getAccess() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
      return { isAvailable: false, writableTypes: [] };
    }
    await initialize();
    const permissions = await getGrantedPermissions();
    const writableTypes = HEALTH_ENTRY_TYPES.filter((type) =>
      permissions.some(
        ({ accessType, recordType }) =>
          accessType === "write" && recordType === RECORD_FIELDS[type].recordType,
      ),
    );
    return { isAvailable: true, writableTypes };
  },

  async requestAccess() {
    // Some devices lack mindfulness, and a combined request would fail for workouts too.
    for (const type of HEALTH_ENTRY_TYPES) {
      await requestPermission([
        { accessType: "write", recordType: RECORD_FIELDS[type].recordType },
      ]);
    }
  },

  async writeEntry({ type, sessionId, startMs, endMs }) {
    await insertRecords([
      {
        ...RECORD_FIELDS[type],
        startTime: new Date(startMs).toISOString(),
        endTime: new Date(endMs).toISOString(),
        metadata: { clientRecordId: sessionId, clientRecordVersion: 1 },
      },
    ]);
  },

  deleteEntry: (type, sessionId) =>
    deleteRecordsByUuids(RECORD_FIELDS[type].recordType, [], [sessionId]),
  openSettings: async () => openHealthConnectSettings(),
};
