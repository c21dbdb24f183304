import {
  completeBowSession,
  launchWithSession,
  playClips,
  rebootWatch,
  startCounting,
  startMeditating,
} from "../../dev/watch/driverActions";
import {
  receiveAcknowledgement,
  receiveContext,
  receiveCueRules,
} from "../../dev/watch/phoneMessages";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../watch/typescript/clock";
import type { Scenarios } from "./buildFixtureFiles";

export const STORAGE_SCENARIOS: Scenarios = {
  "recovery-2412"(watch) {
    launchWithSession(watch, { count: 2411, lastBowElapsedMs: 5 * HOUR_MS });
    watch.pressButtons("resume");
    playClips(watch, "joinPalms", "fullBow");
    watch.dispatch({ type: "relaunched" });
    watch.advanceClock(MINUTE_MS);
    watch.dispatch({ type: "relaunched" });
    watch.pressButtons("back", "finish");
  },
  "recovery-reboot"(watch) {
    receiveCueRules(watch, [{ bowInterval: 2, kind: "bell", enabled: true }]);
    startCounting(watch, 21);
    playClips(watch, "fullBow", "unclearMotion");
    rebootWatch(watch, 30 * MINUTE_MS, MINUTE_MS);
    watch.pressButtons("yes", "resume", "plus");
    rebootWatch(watch, HOUR_MS, 10 * MINUTE_MS);
    watch.pressButtons("done", "bow");
  },
  "recovery-meditation"(watch) {
    startMeditating(watch, 20);
    rebootWatch(watch, 5 * MINUTE_MS, 30_000);
    watch.advanceClock(5 * MINUTE_MS);
    watch.setClock({ epochMs: watch.clock.epochMs - HOUR_MS });
    watch.dispatch({ type: "relaunched" });
    rebootWatch(watch, HOUR_MS, 30_000);
  },
  "recovery-unreadable-snapshot"(watch) {
    watch.dispatch({ type: "launched", snapshotText: '{"version":1,"sav' });
    watch.dispatch({ type: "launched", snapshotText: '{"version":2}' });
  },
  "outbox-resend"(watch) {
    completeBowSession(watch, 1);
    completeBowSession(watch, 2);
    watch.tickAfter(MINUTE_MS);
    watch.setPhoneReachable(true);
    watch.setPhoneReachable(true);
    receiveAcknowledgement(watch);
    [29_999, 1].forEach((durationMs) => watch.tickAfter(durationMs));
    watch.dispatch({ type: "relaunched" });
    receiveAcknowledgement(watch);
    watch.setPhoneReachable(true);
  },
  "outbox-invalid-messages"(watch) {
    completeBowSession(watch, 1);
    const messageId = watch.state.outbox[0]?.messageId;
    for (const text of [
      "{",
      JSON.stringify({ version: 2, type: "acknowledged", messageId }),
      JSON.stringify({ version: 1, type: "deleted", messageId }),
      JSON.stringify({ version: 1, type: "contextUpdated" }),
      JSON.stringify({ version: 1, type: "acknowledged", messageId, unknownField: true }),
      JSON.stringify({ version: 1, type: "acknowledged", messageId }),
    ]) {
      watch.dispatch({ type: "messageReceived", text });
    }
  },
  "today-total"(watch) {
    const today = { date: "2027-03-10", bowCount: 21, target: 21, sessionIds: [] };
    receiveContext(watch, { today });
    receiveContext(watch, { today });
    completeBowSession(watch, 3);
    const sessionIds = watch.state.outbox.map((entry) => entry.messageId);
    receiveContext(watch, { today: { ...today, bowCount: 23, target: 108, sessionIds } });
    watch.pressButtons("meditate");
    watch.dispatch({ type: "complicationTapped" });
    watch.tickAfter(DAY_MS);
  },
  "today-phone-reinstalled"(watch) {
    const today = { date: "2027-03-10", bowCount: 0, target: 108, sessionIds: [] };
    completeBowSession(watch, 3);
    const sessionIds = watch.state.outbox.map((entry) => entry.messageId);
    receiveContext(watch, { today: { ...today, date: "2027-03-09", sessionIds } });
    receiveContext(watch, { today: { ...today, sessionIds } });
    receiveContext(watch, { today });
  },
  "today-overnight"(watch) {
    watch.setClock({ epochMs: Date.parse("2027-03-13T21:00:00.700+09:00") });
    launchWithSession(watch, { count: 2600, lastBowElapsedMs: 6.5 * HOUR_MS });
    watch.pressButtons("finish", "done");
  },
};
