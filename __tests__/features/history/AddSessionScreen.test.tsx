import { act, screen } from "@testing-library/react-native";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { renderHistory } from "../../support/renderHistory";
import { createTestServices } from "../../support/startTestApp";
import { fillField, pressButton } from "../../support/userSteps";

const EARLIER_SESSION = buildBowSession({ startedAt: "2027-03-01T06:30:00+09:00", target: 54 });

async function renderForm(dayName = /March 8/) {
  const app = await renderHistory({ sessions: [EARLIER_SESSION] });
  await pressButton(dayName);
  await pressButton("Add a missed session");
  return app;
}

async function pickValue(label: "Date" | "Start time", value: string) {
  await pressButton(label);
  await fillField(label, value);
  await pressButton("OK");
}

async function submitCount(text: string) {
  await fillField("Bows", text);
  await pressButton("Add session");
}

function listAddedSessions({ sessionRepository }) {
  return sessionRepository.getState().bowSessions.filter(({ id }) => id !== EARLIER_SESSION.id);
}

test("adds to the selected day, with the last start time and target and an estimated duration", async () => {
  const app = await renderForm();

  await submitCount("20");

  expect(listAddedSessions(app)).toMatchObject([
    {
      startedAt: "2027-03-08T06:30:00+09:00",
      endedAt: "2027-03-08T06:33:00+09:00",
      count: 20,
      target: 54,
    },
  ]);
});

test("returns to History, where the session is marked as edited", async () => {
  await renderForm();

  await submitCount("20");

  expect(screen.getByRole("button", { name: "20 bows" })).toHaveTextContent(/edited/);
});

test("stores the date, time, target and duration that were entered", async () => {
  const app = await renderForm();
  await pickValue("Date", "2027-03-05");
  await pickValue("Start time", "21:15");
  await fillField("Target", "108");
  await fillField("Minutes (optional)", "25");

  await submitCount("100");

  expect(listAddedSessions(app)).toMatchObject([
    { startedAt: "2027-03-05T21:15:00+09:00", durationSec: 1500, target: 108 },
  ]);
});

test("before the usual time, suggests a start from which the target has been reached by now", async () => {
  const services = createTestServices();
  services.clock.setNow("2027-03-10T05:00:30+09:00");
  const app = await renderHistory({ services, sessions: [EARLIER_SESSION] });
  await pressButton("Add a missed session");

  await submitCount("54");

  expect(listAddedSessions(app)).toMatchObject([{ startedAt: "2027-03-10T04:52:00+09:00" }]);
});

test.each(["09:30", "08:55"])("at 09:00, refuses 108 bows that start today at %s", async (time) => {
  const app = await renderForm(/March 10/);
  await pickValue("Start time", time);

  await submitCount("108");

  expect(screen.getByText(/would end in the future/)).toBeOnTheScreen();
  expect(listAddedSessions(app)).toEqual([]);
});

test("accepts a refused session once its duration ends before now", async () => {
  const app = await renderForm(/March 10/);
  await pickValue("Start time", "08:50");
  await submitCount("108");

  await fillField("Minutes (optional)", "10");
  await pressButton("Add session");

  expect(listAddedSessions(app)).toHaveLength(1);
});

test.each([
  ["Bows", "0", "1 to 3,000"],
  ["Target", "3001", "1 to 3,000"],
  ["Minutes (optional)", "1.5", "1 to 1,440"],
])("refuses %s of %j and names the range", async (label, text, expectedRange) => {
  const app = await renderForm();
  await fillField("Bows", "20");
  await fillField(label, text);

  await pressButton("Add session");

  expect(screen.getByRole("alert")).toHaveTextContent(
    `Enter a whole number from ${expectedRange}.`,
  );
  expect(listAddedSessions(app)).toEqual([]);
});

test("reports a failed write and keeps what was typed", async () => {
  const { services } = await renderForm();
  services.storage.shouldFailWrites = true;

  await submitCount("20");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Bows")).toHaveDisplayValue("20");
});

test("asks before going back would discard what was typed", async () => {
  await renderForm();
  await fillField("Bows", "20");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("is not offered without a paired watch", async () => {
  const services = createTestServices();
  services.watchBridge.setStatus({ isPaired: false });

  await renderHistory({ services, sessions: [EARLIER_SESSION] });

  expect(screen.queryByRole("button", { name: "Add a missed session" })).toBeNull();
});

test("cannot be submitted once the watch is unpaired", async () => {
  const { services } = await renderForm();

  await act(async () => services.watchBridge.setStatus({ isPaired: false }));

  expect(screen.getByRole("button", { name: "Add session" })).toBeDisabled();
});
