import type { AppStore } from "../../src/atoms/serviceAtoms";
import type { FakeServices } from "../fakes/createFakeServices";
import { DevWatch } from "../watch/DevWatch";
import { AudioControls } from "./AudioControls";
import { GroupControls } from "./GroupControls";
import { NotificationTray } from "./NotificationTray";
import { PhoneControls } from "./PhoneControls";

export function PreviewTools({ services, store }: { services: FakeServices; store: AppStore }) {
  return (
    <>
      <DevWatch link={services.watchBridge} clock={services.clock} />
      <PhoneControls services={services} />
      <AudioControls audioOutput={services.audioOutput} />
      <GroupControls pushGateway={services.pushGateway} store={store} />
      <NotificationTray services={services} />
    </>
  );
}
