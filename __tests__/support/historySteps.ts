import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "./renderApp";

export function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole("button", { name }));
}

export function selectOption(name: string) {
  return userEvent.press(screen.getByRole("radio", { name }));
}

export function fillField(label: string, text: string) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

export async function renderHistory(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  const tab = screen.getByLabelText("History");
  // Paper's tab bar ignores presses until it has been measured.
  await fireEventAsync(tab, "layout", { nativeEvent: { layout: { width: 390, height: 80 } } });
  await userEvent.press(tab);
  return app;
}
