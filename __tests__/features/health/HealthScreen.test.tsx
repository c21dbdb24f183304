import { screen } from "@testing-library/react-native";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { createTestRepository } from "../../support/createTestRepository";
import { renderApp } from "../../support/renderApp";
import { createTestServices } from "../../support/startTestApp";
import { openSettingsPage, pressButton } from "../../support/userSteps";

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openHealthScreen() {
  await renderApp({ services });
  await openSettingsPage("Apple Health");
}

test("shows both types as on after the user allows them", async () => {
  await openHealthScreen();

  await pressButton("Allow saving");

  expect(await screen.findAllByText("On")).toHaveLength(2);
});

test("explains how to turn a refused permission back on", async () => {
  services.healthStore.typesToGrant = [];
  await openHealthScreen();

  await pressButton("Allow saving");

  expect(await screen.findByText(/tap your picture, then Apps/)).toBeOnTheScreen();
});

test("opens the system's health settings after a refusal", async () => {
  services.healthStore.typesToGrant = [];
  const openSettings = jest.spyOn(services.healthStore, "openSettings");
  await openHealthScreen();
  await pressButton("Allow saving");

  await pressButton("Open Health");

  expect(openSettings).toHaveBeenCalled();
});

test("says when the phone has no health store", async () => {
  services.healthStore.isAvailable = false;

  await openHealthScreen();

  expect(screen.getByText("Not available on this phone")).toBeOnTheScreen();
});

test("offers a retry when the permission cannot be checked", async () => {
  jest.spyOn(services.healthStore, "getAccess").mockRejectedValueOnce(new Error("service busy"));
  await openHealthScreen();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Allow saving" })).toBeOnTheScreen();
});

test("reports sessions that could not be written", async () => {
  services.healthStore.shouldFailWrites = true;
  await createTestRepository(services.storage).repository.addSession(buildBowSession());

  await openHealthScreen();

  expect(screen.getByText(/Some sessions haven’t been added yet/)).toBeOnTheScreen();
});
