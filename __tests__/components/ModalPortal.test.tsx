import { screen } from "@testing-library/react-native";
import { Keyboard, Text } from "react-native";

import { ModalBackground, ModalPortal } from "../../src/components/ModalPortal";
import { renderComponent } from "../support/renderComponent";

function buildScreen(modalTitles: string[]) {
  return (
    <ModalBackground>
      <Text role="heading">Screen</Text>
      {modalTitles.map((title) => (
        <ModalPortal key={title}>
          <Text role="heading">{title}</Text>
        </ModalPortal>
      ))}
    </ModalBackground>
  );
}

beforeEach(() => renderComponent(buildScreen([])));

test("hides the screen under a modal from screen readers", async () => {
  await screen.rerenderAsync(buildScreen(["Dialog"]));

  expect(screen.getByRole("heading")).toHaveTextContent("Dialog");
});

test("exposes only the topmost of two modals", async () => {
  await screen.rerenderAsync(buildScreen(["Sheet", "Dialog"]));

  expect(screen.getByRole("heading")).toHaveTextContent("Dialog");
});

test("exposes the screen again when the modal closes", async () => {
  await screen.rerenderAsync(buildScreen(["Dialog"]));

  await screen.rerenderAsync(buildScreen([]));

  expect(screen.getByRole("heading")).toHaveTextContent("Screen");
});

test("closes the keyboard when a modal opens", async () => {
  jest.spyOn(Keyboard, "dismiss");

  await screen.rerenderAsync(buildScreen(["Dialog"]));

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});
