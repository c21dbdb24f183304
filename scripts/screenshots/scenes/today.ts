import { WATCH_PROTOCOL_VERSION, type WatchMessage } from "@hapjang/contracts/watchMessages";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import type { Scene } from "../Scene";
import { restartWithValues } from "../steps/storage";

const BOW_SESSION_MESSAGE: WatchMessage = {
  version: WATCH_PROTOCOL_VERSION,
  type: "bowSessionFinished",
  messageId: crypto.randomUUID(),
  session: buildBowSession(),
  heartRateSeries: [],
  bowsPerMinute: [],
  isAmendment: false,
};

export const scenes: Scene[] = [
  { name: "today-filled" },
  { name: "today-overfull", sample: "overfull", height: 980 },
  { name: "today-loading", storageFault: "readsBlock" },
  { name: "today-load-failed", storageFault: "readsFail" },
  {
    name: "today-no-watch",
    sample: "empty",
    height: 980,
    prepare: ({ page }) =>
      page.evaluate(() => window.hapjang.services.watchBridge.setStatus({ isPaired: false })),
  },
  {
    name: "today-unreadable-watch-message",
    prepare: ({ page }) =>
      page.evaluate(() => window.hapjang.services.watchBridge.sendToPhone('{"version":2}')),
  },
  {
    name: "today-storage-full",
    prepare: ({ page }) =>
      page.evaluate((text) => {
        const { storage, watchBridge } = window.hapjang.services;
        storage.shouldFailWrites = true;
        watchBridge.sendToPhone(text);
      }, JSON.stringify(BOW_SESSION_MESSAGE)),
  },
  {
    name: "today-streak-ended",
    prepare: ({ page }) =>
      page.evaluate(() => {
        const { clock, isForeground } = window.hapjang.services;
        isForeground.setState(false);
        clock.setNow("2027-03-12T09:00:00+09:00");
        isForeground.setState(true);
      }),
  },
  {
    name: "today-streak-hidden",
    prepare: (context) =>
      restartWithValues(context, {
        settings: { hasCompletedOnboarding: true, isStreakVisible: false },
      }),
  },
  {
    name: "today-damaged-record",
    prepare: (context) => restartWithValues(context, { "sessions/2026-01": {} }),
  },
  {
    name: "today-newer-format",
    prepare: (context) => restartWithValues(context, { formatVersion: 2 }),
  },
];
