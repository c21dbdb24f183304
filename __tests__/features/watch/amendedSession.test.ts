import { HOUR_MS } from "../../../watch/typescript/clock";
import { startTestApp } from "../../support/startTestApp";
import { pressButtons, startTestWatch } from "../../support/testWatch";

jest.useFakeTimers();

const deliverMessages = () => jest.advanceTimersByTimeAsync(0);

/** Lets the idle hour end a session of one bow and two unanswered prompts. */
async function startWithIdleSession({ isReachable = true } = {}) {
  const { services, sessionRepository } = await startTestApp();
  const link = services.watchBridge;
  link.setStatus({ isReachable });
  const watch = startTestWatch(services);
  pressButtons(watch, "bow", "start");
  for (const clip of ["joinPalms", "unclearMotion", "unclearMotion", "fullBow"] as const) {
    watch.playClip(clip);
  }
  const sessionId = watch.getState().bowSession.id;
  watch.skipTime(HOUR_MS);
  await deliverMessages();
  const listCounts = () => sessionRepository.getState().bowSessions.map(({ count }) => count);
  return { link, watch, sessionId, sessionRepository, listCounts };
}

test("a late Yes raises the count of the stored session", async () => {
  const { watch, listCounts } = await startWithIdleSession();

  watch.pressButton("yes");
  await deliverMessages();

  expect(listCounts()).toEqual([3]);
});

test("the amended count stands when the first message arrives last", async () => {
  const { link, watch, listCounts } = await startWithIdleSession({ isReachable: false });
  watch.pressButton("yes");
  const pendingDeliveries = [];
  link.scheduleDelivery = (deliver) => pendingDeliveries.push(deliver);
  link.setStatus({ isReachable: true });

  pendingDeliveries.reverse().forEach((deliver) => deliver());
  await deliverMessages();

  expect(listCounts()).toEqual([3]);
});

test("an acknowledgement of the first message leaves the amendment in the outbox", async () => {
  const { watch, sessionId } = await startWithIdleSession({ isReachable: false });
  watch.pressButton("yes");

  const text = JSON.stringify({ version: 1, type: "acknowledged", messageId: sessionId });
  watch.dispatch({ type: "messageReceived", text });

  expect(watch.getState().outbox).toHaveLength(1);
});

test("a late Yes does not undo an edit on the phone", async () => {
  const { watch, sessionId, sessionRepository, listCounts } = await startWithIdleSession();
  await sessionRepository.updateBowCount(sessionId, 2);

  watch.pressButton("yes");
  await deliverMessages();

  expect(listCounts()).toEqual([2]);
});

describe("after the session is deleted on the phone, a late Yes", () => {
  let devices;

  beforeEach(async () => {
    devices = await startWithIdleSession();
    await devices.sessionRepository.deleteSession(devices.sessionId);
    devices.watch.pressButton("yes");
    await deliverMessages();
  });

  test("does not bring it back", () => {
    expect(devices.listCounts()).toEqual([]);
  });

  test("is acknowledged", () => {
    expect(devices.watch.getState().outbox).toEqual([]);
  });
});
