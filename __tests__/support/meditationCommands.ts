import { WATCH_PROTOCOL_VERSION } from "@hapjang/contracts/watchMessages";

import type { FakeServices } from "../../dev/fakes/createFakeServices";

const SESSION_ID = "6f1d0c52-8a3e-4b7d-9c41-2e5a7b9d0f13";

/** Sends a message of one fixed meditation from the watch, and lets the phone handle it. */
export async function sendMeditationCommand(
  { watchBridge }: FakeServices,
  type: string,
  fields = {},
) {
  watchBridge.sendToPhone(
    JSON.stringify({ version: WATCH_PROTOCOL_VERSION, type, sessionId: SESSION_ID, ...fields }),
  );
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts a 20-minute meditation, unless `fields` say otherwise. */
export function sendMeditationStart(services: FakeServices, fields = {}) {
  return sendMeditationCommand(services, "meditationStarted", {
    plannedMin: 20,
    remainingSec: 1200,
    volume: 80,
    ...fields,
  });
}
