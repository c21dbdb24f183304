import * as HealthConnect from "react-native-health-connect";

import { healthStore } from "../../../../src/core/platform/native/healthStore.android";

jest.mock("react-native-health-connect", () => ({
  ...jest.requireActual("react-native-health-connect/src/constants"),
  deleteRecordsByUuids: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const { SDK_AVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;

test("is unavailable while Health Connect needs an update", async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

  expect(await healthStore.getAccess()).toEqual({ isAvailable: false, writableTypes: [] });
});

test("lists only the types with a write permission", async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  HealthConnect.getGrantedPermissions.mockResolvedValue([
    { accessType: "write", recordType: "ExerciseSession" },
    { accessType: "read", recordType: "MindfulnessSession" },
  ]);

  expect(await healthStore.getAccess()).toEqual({ isAvailable: true, writableTypes: ["workout"] });
});

test("requests mindfulness separately, after exercise", async () => {
  await healthStore.requestAccess();

  expect(HealthConnect.requestPermission.mock.calls).toMatchObject([
    [[{ recordType: "ExerciseSession" }]],
    [[{ recordType: "MindfulnessSession" }]],
  ]);
});

test("writes a record under the session's id", async () => {
  await healthStore.writeEntry({
    type: "mindfulness",
    sessionId: "session-1",
    startMs: 0,
    endMs: 60_000,
  });

  expect(HealthConnect.insertRecords.mock.lastCall[0]).toMatchObject([
    {
      recordType: "MindfulnessSession",
      endTime: "1970-01-01T00:01:00.000Z",
      metadata: { clientRecordId: "session-1" },
    },
  ]);
});

test("deletes a record by its client id", async () => {
  await healthStore.deleteEntry("workout", "session-1");

  expect(HealthConnect.deleteRecordsByUuids).toHaveBeenCalledWith(
    "ExerciseSession",
    [],
    ["session-1"],
  );
});
