import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";

import { NativeDatePicker } from "../../src/app/NativeDatePicker";
import { renderComponent } from "../support/renderComponent";

async function renderPicker(props = {}) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await renderComponent(
    <NativeDatePicker title="Start" mode="date" value="2027-03-10" {...handlers} {...props} />,
  );
  return handlers;
}

/** UIDatePicker has no role or label on the JavaScript side. */
function getNativePicker() {
  return screen.UNSAFE_getByType("RNDateTimePicker");
}

function selectDateTime(dateTime: string) {
  return fireEventAsync(getNativePicker(), "change", {
    nativeEvent: { timestamp: Date.parse(dateTime) },
  });
}

test.each([
  ["date", "2027-03-10", "2027-02-28T00:00Z", "2027-02-28"],
  ["time", "07:00", "2000-01-01T23:45Z", "23:45"],
])("OK confirms the selected %s", async (mode, value, selection, expected) => {
  const { onConfirm } = await renderPicker({ mode, value });

  await selectDateTime(selection);
  await userEvent.press(screen.getByRole("button", { name: "OK" }));

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test("OK confirms the initial value when nothing was selected", async () => {
  const { onConfirm } = await renderPicker({ mode: "time", value: "00:05" });

  await userEvent.press(screen.getByRole("button", { name: "OK" }));

  expect(onConfirm.mock.calls).toEqual([["00:05"]]);
});

test("Cancel discards the selection", async () => {
  const { onConfirm, onDismiss } = await renderPicker();

  await selectDateTime("2027-02-28T00:00Z");
  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test("passes the value and its limits as UTC", async () => {
  await renderPicker({ minDate: "2027-01-01", maxDate: "2027-03-31" });

  expect(getNativePicker().props).toMatchObject({
    timeZoneName: "UTC",
    date: Date.UTC(2027, 2, 10),
    minimumDate: Date.UTC(2027, 0, 1),
    maximumDate: Date.UTC(2027, 2, 31),
  });
});
