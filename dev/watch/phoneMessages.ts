import type { CueRule } from "@hapjang/contracts/cueRules";
import { type MessageOfType, WATCH_PROTOCOL_VERSION } from "@hapjang/contracts/watchMessages";

import { type CoreDriver, createSequentialId } from "./CoreDriver";

export function receiveContext(
  driver: CoreDriver,
  fields: Partial<MessageOfType<"contextUpdated">>,
): void {
  const today = { date: "2027-03-10", bowCount: 0, target: 108, sessionIds: [] };
  const receivedProfileIds = fields.profiles?.map((profile) => profile.id) ?? [];
  receiveMessage(driver, {
    type: "contextUpdated",
    cueRules: [],
    profiles: [],
    receivedProfileIds,
    today,
    ...fields,
  });
}

export function receiveCueRules(driver: CoreDriver, rules: Omit<CueRule, "id">[]): void {
  const cueRules = rules.map((rule, index) => ({ id: createSequentialId(900 + index), ...rule }));
  receiveContext(driver, { cueRules });
}

/** Acknowledges the oldest message in the outbox. */
export function receiveAcknowledgement(driver: CoreDriver): void {
  receiveMessage(driver, { type: "acknowledged", messageId: driver.state.outbox[0]?.messageId });
}

export function receivePlaybackStatus(
  driver: CoreDriver,
  isPlaying: boolean,
  sessionId = driver.state.meditation?.id,
): void {
  receiveMessage(driver, { type: "playbackStatusChanged", sessionId, isPlaying });
}

function receiveMessage(driver: CoreDriver, message: object): void {
  const text = JSON.stringify({ version: WATCH_PROTOCOL_VERSION, ...message });
  driver.dispatch({ type: "messageReceived", text });
}
