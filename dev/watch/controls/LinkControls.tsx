import type { FakeWatchLink } from "../../fakes/FakeWatchLink";
import { ControlGroup } from "./ControlGroup";

export function LinkControls({ link }: { link: FakeWatchLink }) {
  const { isPaired, isReachable } = link.getStatus();
  return (
    <ControlGroup
      title="Link to the phone"
      controls={[
        {
          label: isReachable ? "Disconnect" : "Reconnect",
          icon: isReachable ? "bluetooth-off" : "bluetooth-connect",
          onPress: () => link.setStatus({ isReachable: !isReachable }),
          isDisabled: !isPaired,
        },
        {
          label: isPaired ? "Unpair" : "Pair",
          icon: isPaired ? "link-off" : "link",
          onPress: () => link.setStatus({ isPaired: !isPaired, isReachable: !isPaired }),
        },
      ]}
    />
  );
}
