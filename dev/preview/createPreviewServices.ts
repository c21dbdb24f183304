import { createGroupSocket } from "../../src/core/api/createGroupSocket";
import { createSocketPushGateway } from "../../src/core/api/createSocketPushGateway";
import { FakePushGateway } from "../FakePushGateway";
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";
import { FakeAudioOutput } from "../fakes/FakeAudioOutput";
import { FakeClock } from "../fakes/FakeClock";
import { FakeFileSharing } from "../fakes/FakeFileSharing";
import { FakeSignIn } from "../fakes/FakeSignIn";
import { FakeStorage } from "../fakes/FakeStorage";
import { FakeTokenStorage } from "../fakes/FakeTokenStorage";
import { browserFileDialogs } from "./browserFileDialogs";
import { createBrowserMap } from "./browserStorage";
import { chooseTestLogin } from "./chooseTestLogin";
import type { PreviewOptions } from "./previewOptions";

export function createPreviewServices({ now }: PreviewOptions): FakeServices {
  const apiBaseUrl = import.meta.env.VITE_API_URL ?? "";
  const groupSocket = createGroupSocket(apiBaseUrl);
  const services = createFakeServices({
    apiBaseUrl,
    audioOutput: new FakeAudioOutput(() => new AudioContext()),
    clock: new FakeClock({ now, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone }),
    fileSharing: new FakeFileSharing(browserFileDialogs),
    getPreferredLocales: () => [...navigator.languages],
    groupSocket,
    pushGateway: new FakePushGateway(createSocketPushGateway(groupSocket)),
    signIn: new FakeSignIn(import.meta.env.VITE_ISSUER_URL, chooseTestLogin),
    storage: new FakeStorage(createBrowserMap("hapjang.phone.")),
    tokenStorage: new FakeTokenStorage(createBrowserMap("hapjang.keychain.")),
  });
  document.addEventListener("visibilitychange", () =>
    services.isForeground.setState(!document.hidden),
  );
  window.addEventListener("online", () => services.isOnline.setState(true));
  window.addEventListener("offline", () => services.isOnline.setState(false));
  return services;
}
