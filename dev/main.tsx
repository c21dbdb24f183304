// The browser entry point. It hands stand-ins to the same app that index.js starts on a phone.
import { AppRegistry } from "react-native";

import { App } from "../src/app/App";
import { startApp } from "../src/app/startApp";
import { sessionRepositoryAtom } from "../src/atoms/recordAtoms";
import { fakeComponents } from "./fakes/fakeComponents";
import { createPreviewServices } from "./preview/createPreviewServices";
import { loadFonts } from "./preview/loadFonts";
import { PreviewLayout } from "./preview/PreviewLayout";
import { previewOptionsSchema } from "./preview/previewOptions";
import { PreviewTools } from "./preview/PreviewTools";
import { clearStorageAfterReset } from "./preview/resetDevices";
import { seedSample } from "./samples/seedSample";

clearStorageAfterReset();
const options = previewOptionsSchema.parse(
  Object.fromEntries(new URLSearchParams(location.search)),
);
const services = createPreviewServices(options);

await loadFonts();
if ((await services.storage.getAllKeys()).length === 0) {
  await seedSample(services, options.sample);
}
services.storage.shouldFailReads = options.storageFault === "readsFail";
if (options.storageFault === "readsBlock") {
  services.storage.readBarrier = new Promise(() => {});
}

const app = startApp(services);
window.hapjang = { services, app, sessionRepository: app.store.get(sessionRepositoryAtom) };

function Preview() {
  return (
    <PreviewLayout
      phone={<App store={app.store} components={fakeComponents} />}
      tools={<PreviewTools services={services} store={app.store} />}
    />
  );
}

AppRegistry.registerComponent("Preview", () => Preview);
AppRegistry.runApplication("Preview", { rootTag: document.getElementById("root") });
