import type { Observable } from "../observable";
import type { AudioOutput } from "./AudioOutput";
import type { Clock } from "./Clock";
import type { FileSharing } from "./FileSharing";
import type { GroupSocket } from "./GroupSocket";
import type { HealthStore } from "./HealthStore";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Notifications } from "./Notifications";
import type { PushGateway } from "./PushGateway";
import type { ReportError } from "./ReportError";
import type { SignIn } from "./SignIn";
import type { TokenStorage } from "./TokenStorage";
import type { WatchBridge } from "./WatchBridge";

/** Everything that the app needs from the device. An entry point hands it to `startApp`. */
export interface DeviceServices {
  /** No trailing slash. */
  apiBaseUrl: string;
  audioOutput: AudioOutput;
  clock: Clock;
  fileSharing: FileSharing;
  generateId(): string;
  /** BCP 47 tags in the user's order of preference. */
  getPreferredLocales(): string[];
  groupSocket: GroupSocket;
  healthStore: HealthStore;
  isForeground: Observable<boolean>;
  isOnline: Observable<boolean>;
  notifications: Notifications;
  pushGateway: PushGateway;
  reportError: ReportError;
  signIn: SignIn;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  watchBridge: WatchBridge;
}
