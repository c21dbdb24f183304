import { millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import { createLogger } from "../../../server/src/createLogger";
import { setUpFakeIntervals } from "../../support/fakeIntervals";
import { startMemberPhone } from "../../support/groupPhone";
import { setUpServerPerTest } from "../../support/groupServer";
import { waitUntil } from "../../support/waitUntil";

const REQUESTS_PER_MINUTE = 100;
const logLines: string[] = [];

setUpFakeIntervals();
const server = setUpServerPerTest({
  requestsPerMinute: REQUESTS_PER_MINUTE,
  logger: createLogger("info", { write: (line) => logLines.push(line) }),
});

let phone;
beforeEach(async () => {
  logLines.length = 0;
  phone = await startMemberPhone(server);
  phone.services.isOnline.setState(false);
});

function waitForLogMessage(message: string) {
  return waitUntil(() => logLines.some((line) => JSON.parse(line).msg === message));
}

test("subscribes again, still signed in, once the rate limit has passed", async () => {
  await Promise.all(range(REQUESTS_PER_MINUTE).map(() => server.sendRequest("GET", "/unknown")));
  phone.services.isOnline.setState(true);
  await waitForLogMessage("Socket refused by the rate limit");

  jest.advanceTimersByTime(millisecondsInMinute);
  await phone.waitForSocketEvent("subscribed");

  expect(phone.accountSession.getState().account).not.toBeNull();
});

test("subscribes again, still signed in, after the server failed to check its token", async () => {
  await server.pool.query("ALTER TABLE auth_sessions RENAME TO unavailable_sessions");
  phone.services.isOnline.setState(true);
  await waitForLogMessage("Authenticating a socket failed");

  await server.pool.query("ALTER TABLE unavailable_sessions RENAME TO auth_sessions");
  await phone.waitForSocketEvent("subscribed");

  expect(phone.accountSession.getState().account).not.toBeNull();
});
