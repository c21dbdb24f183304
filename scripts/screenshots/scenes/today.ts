import type { Scene } from "../Scene";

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
    name: "today-damaged-record",
    async prepare({ page }) {
      await page.evaluate(() =>
        window.hapjang.services.storage.setMany({ "sessions/2026-01": "{" }),
      );
      await page.reload();
    },
  },
  {
    name: "today-newer-format",
    async prepare({ page }) {
      await page.evaluate(() => window.hapjang.services.storage.setMany({ formatVersion: "2" }));
      await page.reload();
    },
  },
];
