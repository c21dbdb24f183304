import { setImmediate as flushPromises } from "node:timers/promises";

import { sortBy, sumBy } from "es-toolkit";
import fc from "fast-check";

import { createTestServices, startTestApp } from "../../support/startTestApp";
import { recordBowSession, startTestWatch } from "../../support/testWatch";

const RESEND_INTERVAL_MS = 30_000;

const STEP_NAMES = [
  "recordSession",
  "deliverMessage",
  "repeatMessage",
  "dropMessage",
  "toggleLink",
  "toggleWriteFailure",
  "waitForResend",
  "restartWatch",
  "restartPhone",
];

async function createSimulation() {
  const services = createTestServices({ reportError: () => {} });
  const { watchBridge: link, storage } = services;
  const pendingDeliveries = [];
  link.scheduleDelivery = (deliver) => pendingDeliveries.push(deliver);
  let app = await startTestApp(services);
  const watch = startTestWatch(services);
  const recordedSessions = [];

  // Taking a message at an arbitrary index reorders the link.
  const takeDelivery = (index) => pendingDeliveries.splice(index % pendingDeliveries.length, 1)[0];

  const steps = {
    recordSession: (count) => recordedSessions.push({ id: recordBowSession(watch, count), count }),
    deliverMessage: (index) => takeDelivery(index)?.(),
    repeatMessage: (index) => pendingDeliveries[index % pendingDeliveries.length]?.(),
    dropMessage: takeDelivery,
    toggleLink: () => link.setStatus({ isReachable: !link.getStatus().isReachable }),
    toggleWriteFailure: () => (storage.shouldFailWrites = !storage.shouldFailWrites),
    waitForResend: () => watch.skipTime(RESEND_INTERVAL_MS),
    restartWatch: () => watch.start(),
    async restartPhone() {
      app.stop();
      app = await startTestApp(services);
    },
  };

  async function runStep(name, value?) {
    await steps[name](value);
    await flushPromises();
  }

  async function recoverFromFaults() {
    storage.shouldFailWrites = false;
    link.setStatus({ isReachable: true });
    await runStep("restartPhone");
    await runStep("waitForResend");
    while (pendingDeliveries.length > 0) {
      pendingDeliveries.splice(0).forEach((deliver) => deliver());
      await flushPromises();
    }
    app.stop();
    watch.stop();
    return {
      watch,
      recordedSessions,
      storedSessions: app.sessionRepository.getState().bowSessions,
    };
  }

  return { runStep, recoverFromFaults };
}

test("no session is lost or doubled by dropped, repeated or reordered messages or by restarts", async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...STEP_NAMES), fc.integer({ min: 1, max: 12 }));

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }), async (steps) => {
      const simulation = await createSimulation();
      for (const [name, value] of [["recordSession", 3], ...steps]) {
        await simulation.runStep(name, value);
      }

      const { watch, recordedSessions, storedSessions } = await simulation.recoverFromFaults();

      expect(sortBy(storedSessions, ["id"])).toMatchObject(sortBy(recordedSessions, ["id"]));
      expect(watch.getTodayTotal().bowCount).toBe(sumBy(recordedSessions, ({ count }) => count));
      expect(watch.getState().outbox).toEqual([]);
    }),
    { seed: 108, numRuns: 1200 },
  );
});
