import DateTimePicker from "@react-native-community/datetimepicker";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDatePicker } from "../../src/app/NativeDatePicker";
import { renderComponent } from "../support/renderComponent";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));
jest.replaceProperty(Platform, "OS", "android");

function buildPicker(props = {}) {
  return (
    <NativeDatePicker
      title="Start"
      mode="date"
      value="2027-03-10"
      onConfirm={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getDialogProps() {
  return DateTimePicker.mock.lastCall[0];
}

test.each([
  ["date", "2027-03-10", "2027-02-28T00:00Z", "2027-02-28"],
  ["time", "07:00", "2000-01-01T23:45Z", "23:45"],
])("confirms the %s that the system dialog returns", async (mode, value, selection, expected) => {
  const onConfirm = jest.fn();
  await renderComponent(buildPicker({ mode, value, onConfirm }));

  getDialogProps().onValueChange({}, new Date(selection));

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test("closes when the system dialog is dismissed", async () => {
  const onDismiss = jest.fn();
  await renderComponent(buildPicker({ onDismiss }));

  getDialogProps().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("keeps the open dialog's handlers when its parent renders again", async () => {
  await renderComponent(buildPicker());
  const initialProps = getDialogProps();

  await screen.rerenderAsync(buildPicker());

  expect(getDialogProps()).toEqual(initialProps);
});
