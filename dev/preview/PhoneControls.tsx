import { useState, useSyncExternalStore } from "react";

import type { FakeServices } from "../fakes/createFakeServices";
import type { SampleName } from "../samples/seedSample";
import { ControlGroup } from "../watch/controls/ControlGroup";

function resetDevices(sampleName: SampleName) {
  const query = new URLSearchParams(location.search);
  query.set("sample", sampleName);
  // Clearing as the page closes leaves no time for another write.
  window.addEventListener("pagehide", () => localStorage.clear());
  location.replace(`?${query}`);
}

export function PhoneControls({ services }: { services: FakeServices }) {
  const isOnline = useSyncExternalStore(services.isOnline.subscribe, services.isOnline.getState);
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
