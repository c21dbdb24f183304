import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { snackbarAtom } from "../../src/atoms/snackbarAtom";
import { SwitchRow } from "../../src/components/SwitchRow";
import { TextField } from "../../src/components/TextField";
import { renderApp } from "../support/renderApp";
import { renderComponent } from "../support/renderComponent";

beforeEach(() => jest.clearAllMocks());

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

test("VoiceOver announces a field's error", async () => {
  await renderComponent(<TextField label="Bows" errorMessage="Enter a number." />);

  expect(listAnnouncements()).toEqual(["Enter a number."]);
});

test("VoiceOver announces a snackbar", async () => {
  const { store } = await renderApp();

  await act(async () => store.set(snackbarAtom, { message: "Session deleted" }));

  expect(listAnnouncements()).toEqual(["Session deleted"]);
});

test("a switch has the label prop that native code reads", async () => {
  await renderComponent(<SwitchRow title="Daily reminder" value onValueChange={jest.fn()} />);

  expect(screen.getByRole("switch")).toHaveProp("accessibilityLabel", "Daily reminder");
});
