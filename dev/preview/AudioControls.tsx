import { useObservable } from "../../src/hooks/useObservable";
import type { FakeAudioOutput } from "../fakes/FakeAudioOutput";
import { ControlGroup } from "../watch/controls/ControlGroup";

export function AudioControls({ audioOutput }: { audioOutput: FakeAudioOutput }) {
  const isInCall = useObservable(audioOutput.isInCall);
  return (
    <ControlGroup
      title="Phone audio"
      controls={[
        isInCall
          ? { label: "End the call", icon: "phone-hangup", onPress: () => audioOutput.endCall() }
          : { label: "Take a call", icon: "phone", onPress: () => audioOutput.startCall() },
        {
          label: "Unplug headphones",
          icon: "headphones-off",
          onPress: () => audioOutput.emitEvent("headphonesRemoved"),
        },
      ]}
    />
  );
}
