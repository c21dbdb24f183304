import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { unrevealedBadgeKeysAtom } from "../../../src/atoms/badgeAtoms";
import { renderApp } from "../../support/renderApp";
import { startTestApp } from "../../support/startTestApp";
import { closeCelebration, pressButton } from "../../support/userSteps";

function addBows(app, count) {
  return act(() => app.sessionRepository.addSession(buildBowSession({ count })));
}

test("reveals a new badge by name", async () => {
  await addBows(await renderApp(), 3);

  expect(screen.getByLabelText("New badge")).toHaveTextContent(/First bow/);
});

test("reveals several new badges together", async () => {
  await addBows(await renderApp(), 54);

  expect(screen.getByLabelText("3 new badges")).toHaveTextContent(
    /First bow · 21 in a day · 54 in a day/,
  );
});

test("points to the Badges tab instead of listing nine names", async () => {
  const app = await renderApp();
  const session = buildBowSession({ count: 3000, startedAt: "2027-03-09T05:00:00+09:00" });

  await act(() => app.sessionRepository.addSession(session));

  expect(screen.getByLabelText("9 new badges")).toHaveTextContent(/under Badges/);
});

test("closes for all badges with one press", async () => {
  await addBows(await renderApp(), 54);

  await closeCelebration();

  expect(screen.queryByLabelText(/new badge/i)).toBeNull();
});

test("does not reveal a badge again after a restart", async () => {
  const app = await renderApp();
  await addBows(app, 3);
  await closeCelebration();

  const restartedApp = await startTestApp(app.services);

  expect(restartedApp.store.get(unrevealedBadgeKeysAtom)).toEqual([]);
});

test("closes even when storage is full", async () => {
  const app = await renderApp();
  await addBows(app, 3);
  app.services.storage.shouldFailWrites = true;

  await closeCelebration();

  expect(screen.queryByLabelText("New badge")).toBeNull();
});

test("closes with Android's back button", async () => {
  const app = await renderApp();
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await addBows(app, 3);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByLabelText("New badge")).toBeNull();
});

test("waits until the user is back on a tab", async () => {
  const app = await renderApp();
  await pressButton(/Make a vow/);
  await addBows(app, 3);
  expect(screen.queryByLabelText("New badge")).toBeNull();

  await pressButton("Back");

  expect(screen.getByLabelText("New badge")).toBeOnTheScreen();
});
