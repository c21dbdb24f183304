import { act, screen } from "@testing-library/react-native";

import { openSettings } from "../support/openSettings";
import { renderApp } from "../support/renderApp";
import { createTestServices } from "../support/startTestApp";

test.each(["Account", "History"])(
  "opens %s when its notification launched the app",
  async (name) => {
    const services = createTestServices();
    services.notifications.pendingDestination.setState({ screen: name });

    await renderApp({ services });

    expect(screen.getByRole("header", { name })).toBeOnTheScreen();
  },
);

test("opens a tab from a screen above the tabs", async () => {
  const { notifications } = (await openSettings()).services;

  await act(async () => notifications.pendingDestination.setState({ screen: "History" }));

  expect(screen.getByRole("header", { name: "History" })).toBeOnTheScreen();
});

test("handles a tap only once", async () => {
  const { notifications } = (await renderApp()).services;

  await act(async () => notifications.pendingDestination.setState({ screen: "Account" }));

  expect(notifications.pendingDestination.getState()).toBeNull();
});
