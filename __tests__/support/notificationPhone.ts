import type { FakeServices } from "../../dev/fakes/createFakeServices";
import { settingsStoreAtom } from "../../src/atoms/preferenceAtoms";
import { formatOffsetDateTime } from "../../src/core/time/offsetDateTimes";
import type { Settings } from "../../src/models/settings";
import { flushPromises } from "./flushPromises";
import { createTestServices, startTestApp } from "./startTestApp";
import { pressButtons, recordBowSession, startTestWatch } from "./testWatch";

/** Starts the app's services and a watch. The app is open, on 10 March 2027 at 09:00 in Seoul. */
export async function startNotificationPhone(
  settings: Partial<Settings> = {},
  services: FakeServices = createTestServices(),
) {
  const { clock, isForeground, notifications } = services;
  let app = await startTestApp(services);
  const watch = startTestWatch(services);

  async function saveSettings(changes: Partial<Settings>) {
    await app.store.get(settingsStoreAtom).update((stored) => ({ ...stored, ...changes }));
    await flushPromises();
  }

  await saveSettings({ hasCompletedOnboarding: true, ...settings });

  return {
    ...services,
    watch,
    saveSettings,
    getApp: () => app,

    async setForeground(value: boolean) {
      isForeground.setState(value);
      await flushPromises();
    },

    /** Moves the clock while no JavaScript runs. The system shows what is due. */
    advanceClockTo(dateTime: string) {
      clock.setNow(dateTime);
      notifications.deliverDueNotifications(clock.getNowMs());
    },

    async relaunchApp() {
      app.stop();
      app = await startTestApp(services);
      await flushPromises();
    },

    async recordBows(count: number) {
      recordBowSession(watch, count);
      await flushPromises();
    },

    async recordMeditation(durationSec: number) {
      pressButtons(watch, "meditate", "start");
      watch.skipTime(durationSec * 1000);
      pressButtons(watch, "finish", "yes", "done");
      await flushPromises();
    },

    /** Lists the scheduled delivery times, soonest first, in the phone's time zone. */
    listDeliveryTimes: () =>
      notifications.scheduled
        .getState()
        .map(({ deliveryMs }) =>
          formatOffsetDateTime(deliveryMs, clock.getUtcOffsetMin(deliveryMs)),
        ),
  };
}
