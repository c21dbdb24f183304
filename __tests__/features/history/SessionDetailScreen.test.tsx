import { act, screen } from "@testing-library/react-native";

import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { badgesAtom } from "../../../src/atoms/badgeAtoms";
import { renderHistory } from "../../support/renderHistory";
import { createTestServices, startTestApp } from "../../support/startTestApp";
import { fillField, pressButton } from "../../support/userSteps";

async function renderDetail(session = buildBowSession(), otherSessions = []) {
  const app = await renderHistory({ sessions: [session, ...otherSessions] });
  await pressButton(/^7:\d\d AM/);
  return app;
}

async function saveTypedCount(text: string) {
  await pressButton("Tap to type");
  await fillField("Bows", text);
  await pressButton("Save");
}

/** Starts a second app on the same storage, so that only what was written is returned. */
async function readStoredCounts({ services }) {
  const { sessionRepository } = await startTestApp(
    createTestServices({ storage: services.storage }),
  );
  return sessionRepository.getState().bowSessions.map((session) => session.count);
}

/** Holds every write to `storage` until the returned function is called. */
function blockWrites(storage) {
  const setMany = storage.setMany.bind(storage);
  let resolveBarrier;
  const writeBarrier = new Promise((resolve) => (resolveBarrier = resolve));
  storage.setMany = (entries) => writeBarrier.then(() => setMany(entries));
  return () => act(async () => resolveBarrier());
}

function getFirst108Badge({ store }) {
  return store.get(badgesAtom).find((badge) => badge.key === "first-108");
}

test("shows a bow session's duration, pace and corrections", async () => {
  await renderDetail(buildBowSession({ durationSec: 1000, corrections: 1 }));

  expect(screen.getByLabelText("16:40 duration")).toBeOnTheScreen();
  expect(screen.getByLabelText("9.3s per bow")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 correction")).toBeOnTheScreen();
});

test("shows the time sat of a meditation that ended early", async () => {
  await renderDetail(buildMeditationSession({ plannedMin: 30, actualSec: 1380 }));

  expect(screen.getByText("23:00")).toBeOnTheScreen();
  expect(screen.getByText("Ended early")).toBeOnTheScreen();
});

test("counts all of that day's meditation towards the daily 15 minutes", async () => {
  await renderDetail(buildMeditationSession({ plannedMin: 5 }), [
    buildMeditationSession({ startedAt: "2027-03-10T06:00:00+09:00", plannedMin: 7 }),
  ]);

  expect(screen.getByText("12 of 15 min")).toBeOnTheScreen();
});

describe("a session of 108 edited to 50", () => {
  test("shows 50", async () => {
    await renderDetail();

    await saveTypedCount("50");

    expect(screen.getByRole("button", { name: "50" })).toBeOnTheScreen();
  });

  test("loses the first-108 badge", async () => {
    const app = await renderDetail();
    expect(screen.getByText("First 108")).toBeOnTheScreen();

    await saveTypedCount("50");

    expect(screen.queryByText("First 108")).toBeNull();
    expect(getFirst108Badge(app).earnedAt).toBeNull();
  });

  test("leaves the first-108 badge earned when another session is its source", async () => {
    const earlierSession = buildBowSession({ startedAt: "2027-03-09T07:00:00+09:00" });
    const app = await renderDetail(buildBowSession(), [earlierSession]);

    await saveTypedCount("50");

    expect(getFirst108Badge(app).sessionId).toBe(earlierSession.id);
  });
});

describe("the stepper", () => {
  test("counts every press while an earlier write is pending", async () => {
    const app = await renderDetail();
    const releaseWrites = blockWrites(app.services.storage);

    await pressButton("One bow more");
    await pressButton("One bow more");
    await pressButton("One bow more");
    await releaseWrites();

    expect(await readStoredCounts(app)).toEqual([111]);
  });

  test.each([
    [1, "One bow fewer"],
    [2999, "One bow more"],
  ])("from %i, allows one last press of %s", async (count, name) => {
    await renderDetail(buildBowSession({ count }));

    await pressButton(name);

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  test("reports a failed write and shows the stored count again", async () => {
    const app = await renderDetail();
    app.services.storage.shouldFailWrites = true;

    await pressButton("One bow fewer");

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "108" })).toBeOnTheScreen();
    expect(await readStoredCounts(app)).toEqual([108]);
  });
});

describe("a typed count", () => {
  test.each([
    ["0", 0],
    [" 3,000 ", 3000],
    ["５４", 54],
  ])("of %j is stored as %i", async (text, expectedCount) => {
    const app = await renderDetail();

    await saveTypedCount(text);

    expect(await readStoredCounts(app)).toEqual([expectedCount]);
  });

  test.each(["3001", "-1", "1.5", "ten", ""])(
    "of %j gets a message and changes nothing",
    async (text) => {
      const app = await renderDetail();

      await saveTypedCount(text);

      expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 0 to 3,000.");
      expect(await readStoredCounts(app)).toEqual([108]);
    },
  );

  test("that is unchanged does not mark the session as edited", async () => {
    await renderDetail();

    await saveTypedCount("108");

    expect(screen.queryByText("Edited")).toBeNull();
  });

  test("stays in its field when the write fails", async () => {
    const { services } = await renderDetail();
    services.storage.shouldFailWrites = true;

    await saveTypedCount("50");

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Bows")).toHaveDisplayValue("50");
  });

  test("shows in History after going back", async () => {
    await renderDetail();

    await saveTypedCount("50");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: "50 bows" })).toHaveTextContent(/edited/);
  });
});

describe("deleting", () => {
  test("removes the session once confirmed, and returns to History", async () => {
    const app = await renderDetail();

    await pressButton("Delete session");
    await pressButton("Delete");

    expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
    expect(await readStoredCounts(app)).toEqual([]);
  });

  test("stays on History when the user goes back during the write", async () => {
    const app = await renderDetail();
    const releaseWrites = blockWrites(app.services.storage);
    await pressButton("Delete session");
    await pressButton("Delete");

    await pressButton("Back");
    await releaseWrites();

    expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
  });

  test("keeps the session when cancelled", async () => {
    const app = await renderDetail();

    await pressButton("Delete session");
    await pressButton("Cancel");

    expect(await readStoredCounts(app)).toEqual([108]);
  });

  test("reports a failed write and keeps the session", async () => {
    const app = await renderDetail();
    app.services.storage.shouldFailWrites = true;

    await pressButton("Delete session");
    await pressButton("Delete");

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(await readStoredCounts(app)).toEqual([108]);
  });

  test("from elsewhere replaces the open detail with a notice", async () => {
    const session = buildBowSession();
    const { sessionRepository } = await renderDetail(session);

    await act(() => sessionRepository.deleteSession(session.id));

    expect(screen.getByText("This session is no longer here")).toBeOnTheScreen();
  });
});
