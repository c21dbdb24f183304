import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "./renderApp";

/** Presses the button or list row whose name starts with `title`. */
export function pressByTitle(title: string): Promise<void> {
  return userEvent.press(screen.getByRole("button", { name: new RegExp(`^${title}`) }));
}

/** Renders the app, opens Settings and then presses each of `rowTitles`. */
export async function openSettings(...rowTitles: string[]) {
  const app = await renderApp();
  for (const title of ["Settings", ...rowTitles]) {
    await pressByTitle(title);
  }
  return app;
}
