import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { MedalCelebration } from "../../src/components/MedalCelebration";
import { renderComponent } from "../support/renderComponent";

test("a double tap on Continue dismisses once", async () => {
  const onDismiss = jest.fn();
  await renderComponent(
    <MedalCelebration overline="New badge" title="108" message="Well done" onDismiss={onDismiss} />,
  );

  await fireEventAsync.press(screen.getByRole("button", { name: "Continue" }));
  await fireEventAsync.press(screen.getByRole("button", { name: "Continue" }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
