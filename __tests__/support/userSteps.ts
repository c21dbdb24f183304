import { act, fireEventAsync, screen, userEvent } from "@testing-library/react-native";
import { escapeRegExp } from "es-toolkit/string";
import type { ReactTestInstance } from "react-test-renderer";

/** Waits for a button named `name` and presses the last match, which is the one drawn on top. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", { name });
  await userEvent.press(buttons.at(-1));
}

/** Presses the list row whose name starts with `title`; its description may follow. */
export function pressRow(title: string) {
  return pressButton(new RegExp(`^${escapeRegExp(title)}`));
}

export function selectOption(name: string | RegExp) {
  return userEvent.press(screen.getByRole("radio", { name }));
}

export function setSwitch(name: string, isOn: boolean) {
  return fireEventAsync(screen.getByRole("switch", { name }), "valueChange", isOn);
}

/** Replaces the text of the field labelled `label`. */
export function fillField(label: string, text: string) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

/** Reports a size to the nearest `onLayout` handler at or above `element`. */
export function fireLayout(element: ReactTestInstance, width: number, height: number) {
  return fireEventAsync(element, "layout", { nativeEvent: { layout: { width, height } } });
}

export async function openTab(name: string) {
  // Paper's tab bar ignores presses until it has been measured.
  await fireLayout(screen.getByLabelText(name), 390, 80);
  await userEvent.press(screen.getByLabelText(name));
}

/** Opens Settings from a tab, and then presses each of `rowTitles`. */
export async function openSettingsPage(...rowTitles: string[]) {
  await pressButton("Settings");
  for (const title of rowTitles) {
    await pressRow(title);
  }
}

/** Closes a badge reveal or a vow's celebration, and runs the timers of its closing transition. */
export async function closeCelebration() {
  await pressButton("Continue");
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
