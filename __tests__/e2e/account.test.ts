import { omit } from "es-toolkit";

import { buildBowSession } from "../../dev/samples/buildSessions";
import { openAccountScreen, signInAs } from "../../scripts/screenshots/steps/account";
import { openTab } from "../../scripts/screenshots/steps/navigation";
import { setUpPreview } from "../support/setUpPreview";

const preview = setUpPreview();
let device;

beforeEach(async () => {
  device = await preview.openDevice({ sample: "week" });
});

/** Starts on Today, and ends on Badges. */
async function readPractice() {
  const streak = await device.phone
    .getByText(/-day streak$/)
    .first()
    .textContent();
  await openTab(device, "Badges");
  const earnedBadges = device.phone.getByRole("button", { name: /Mar \d+, 2027$/ });
  await earnedBadges.first().waitFor();
  const records = await device.page.evaluate(() => window.hapjang.sessionRepository.getState());
  return {
    streak,
    earnedBadges: await earnedBadges.allTextContents(),
    // A backup row holds no corrections.
    bowSessions: records.bowSessions.map((session) => omit(session, ["corrections"])),
    meditationSessions: records.meditationSessions,
  };
}

/** Deletes everything that the phone stored, its keychain included, and starts it with `sample`. */
async function wipePhone(sample: string) {
  const { page } = device;
  const url = new URL(page.url());
  url.searchParams.set("sample", sample);
  // The app writes as it leaves the foreground, so it must end before its storage is cleared.
  await page.goto("about:blank");
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Storage.clearDataForOrigin", {
    origin: url.origin,
    storageTypes: "local_storage",
  });
  await page.goto(url.href);
}

test("gets records, streak and badges back after the phone is wiped", async () => {
  const practice = await readPractice();
  await openAccountScreen(device);
  await signInAs(device, "wiped-phone", "apple");
  await device.phone.getByText("All 12 records are backed up").waitFor();
  await wipePhone("empty");
  await device.phone.getByText("No streak yet").waitFor();

  await openAccountScreen(device);
  await signInAs(device, "wiped-phone", "apple");
  await device.phone.getByText("12 records restored").waitFor();
  await device.page.reload();

  expect(practice.streak).toBe("7-day streak");
  expect(await readPractice()).toEqual(practice);
});

test("sends only the usage date and the request for the group list while signed out", async () => {
  const { page } = device;
  const routes = new Set();
  page.on("websocket", (socket) => routes.add(socket.url()));
  page.on("request", (request) => {
    if (!request.url().startsWith(preview.previewUrl)) {
      routes.add(`${request.method()} ${request.url().replace(preview.apiUrl, "")}`);
    }
  });
  await wipePhone("week");
  await device.phone.getByText("7-day streak").waitFor();

  await page.evaluate(
    async (session) => {
      const { sessionRepository } = window.hapjang;
      await sessionRepository.addSession(session);
      await sessionRepository.updateBowCount(session.id, 2);
      await sessionRepository.deleteSession(session.id);
    },
    buildBowSession({ count: 1 }),
  );
  for (const tab of await device.phone.getByRole("tab").all()) {
    await tab.click();
  }
  await openAccountScreen(device);
  await device.phone.getByText(/only on this phone$/).waitFor();

  expect([...routes].filter((route) => route !== "GET /groups")).toEqual(["POST /usage"]);
});

test("leads to the Account screen, records intact, after a deletion on the web page", async () => {
  await openAccountScreen(device);
  await signInAs(device, "test-new");
  await device.phone.getByText("All 12 records are backed up").waitFor();
  const webPage = await preview.browser.newPage();

  await webPage.goto(`${preview.apiUrl}/account/deletion`);
  await webPage.getByRole("link", { name: "Sign in with Google" }).click();
  await webPage.getByRole("button", { name: "New member" }).click();
  await webPage.getByRole("button", { name: "Delete account" }).click();
  await webPage.getByRole("heading", { name: "Your account is deleted" }).waitFor();
  await device.page.reload();

  await device.phone.getByText(/^You were signed out/).waitFor();
  expect(await device.phone.getByText(/only on this phone$/).textContent()).toMatch(/^12 records/);
});
