import { fireEventAsync, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Portal } from "react-native-paper";

import { NicknameForm } from "../../src/components/NicknameForm";
import { renderComponent } from "../support/renderComponent";

// React Native writes a stale `value` back to the native field, which splits 망 into ㅁㅏㅇ.
test("passes typed text to its field in the first commit", async () => {
  const onCommit = jest.fn();
  await renderComponent(
    <Profiler id="form" onRender={onCommit}>
      <Portal.Host>
        <NicknameForm
          initialNickname="마"
          submitLabel="Save"
          onSubmit={jest.fn()}
          onCancel={jest.fn()}
        />
      </Portal.Host>
    </Profiler>,
  );
  const field = screen.getByDisplayValue("마");
  onCommit.mockClear().mockImplementation(() => field.props.value);

  await fireEventAsync.changeText(field, "망");

  expect(onCommit).toHaveNthReturnedWith(1, "망");
});
