import type { FakeServices } from "../fakes/createFakeServices";
import { AudioControls } from "../sound/AudioControls";
import { DevWatch } from "../watch/DevWatch";
import { NotificationTray } from "./NotificationTray";
import { PhoneControls } from "./PhoneControls";

export function PreviewTools({ services }: { services: FakeServices }) {
  return (
    <>
      <DevWatch link={services.watchBridge} clock={services.clock} />
      <PhoneControls services={services} />
      <AudioControls audioOutput={services.audioOutput} />
      <NotificationTray services={services} />
    </>
  );
}
