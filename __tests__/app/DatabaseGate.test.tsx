import { screen, userEvent } from "@testing-library/react-native";

import { buildBowSession } from "../../dev/samples/buildSessions";
import { seedReturningUser } from "../../dev/samples/seedReturningUser";
import { renderApp } from "../support/renderApp";
import { createTestServices } from "../support/startTestApp";

async function renderWithFailingReads() {
  const services = createTestServices();
  await seedReturningUser(services, [buildBowSession()]);
  services.storage.shouldFailReads = true;
  await renderApp({ services, isFirstUse: true });
  return services.storage;
}

test("shows a failed read as an error, not as an empty history", async () => {
  await renderWithFailingReads();

  expect(screen.getByText("Your records couldn’t be opened")).toBeOnTheScreen();
});

test("shows the records when a retry succeeds", async () => {
  const storage = await renderWithFailingReads();
  storage.shouldFailReads = false;

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("1-day streak")).toBeOnTheScreen();
});

test("asks for an update when a newer release wrote the records", async () => {
  const services = createTestServices();
  services.storage.items.set("formatVersion", "2");

  await renderApp({ services, isFirstUse: true });

  expect(screen.getByText("Update Hapjang")).toBeOnTheScreen();
});
