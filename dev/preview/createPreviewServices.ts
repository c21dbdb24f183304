import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";
import { FakeClock } from "../fakes/FakeClock";
import { FakeStorage } from "../fakes/FakeStorage";
import { createBrowserMap } from "./browserStorage";
import type { PreviewOptions } from "./previewOptions";

export function createPreviewServices({ now }: PreviewOptions): FakeServices {
  const services = createFakeServices({
    clock: new FakeClock({ now, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone }),
    getPreferredLocales: () => [...navigator.languages],
    storage: new FakeStorage(createBrowserMap("hapjang.phone.")),
  });
  document.addEventListener("visibilitychange", () =>
    services.isForeground.setState(!document.hidden),
  );
  window.addEventListener("online", () => services.isOnline.setState(true));
  window.addEventListener("offline", () => services.isOnline.setState(false));
  return services;
}
