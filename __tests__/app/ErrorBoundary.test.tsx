import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { pressRow } from "../support/userSteps";

const RENDER_ERROR = new Error("permission.getState failed");

async function openFailingScreen() {
  const { services } = await renderApp();
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(services.notifications.permission, "getState").mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await pressRow("Settings");
  return services;
}

test("replaces a screen that throws with an explanation", async () => {
  await openFailingScreen();

  expect(screen.getByRole("heading", { name: "This screen couldn’t be shown" })).toBeOnTheScreen();
});

test("reports the render error", async () => {
  const { reportError } = await openFailingScreen();

  expect(reportError).toHaveBeenCalledWith("Rendering failed", RENDER_ERROR);
});

test("reopens on Today, not on the screen that threw", async () => {
  await openFailingScreen();

  await pressRow("Reopen Hapjang");

  expect(screen.getByRole("header", { name: "Today" })).toBeOnTheScreen();
});
