import { useState } from "react";

import { useObservable } from "../../src/hooks/useObservable";
import type { FakeServices } from "../fakes/createFakeServices";
import { ControlGroup } from "../watch/controls/ControlGroup";
import { resetDevices } from "./resetDevices";

export function PhoneControls({ services }: { services: FakeServices }) {
  const isOnline = useObservable(services.isOnline);
  const [isStorageFull, setIsStorageFull] = useState(false);

  function toggleStorageFull() {
    services.storage.shouldFailWrites = !isStorageFull;
    setIsStorageFull(!isStorageFull);
  }

  return (
    <ControlGroup
      title="Phone"
      controls={[
        {
          label: isOnline ? "Go offline" : "Go online",
          icon: "wifi",
          onPress: () => services.isOnline.setState(!isOnline),
        },
        {
          label: isStorageFull ? "Free the storage" : "Fill the storage",
          icon: "harddisk",
          onPress: toggleStorageFull,
        },
        { label: "Reset to first use", icon: "restore", onPress: () => resetDevices("firstUse") },
        {
          label: "Reset to sample practice",
          icon: "calendar-check",
          onPress: () => resetDevices("weeks"),
        },
      ]}
    />
  );
}
