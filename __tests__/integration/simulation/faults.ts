import { FakeWatchLink } from "../../../dev/fakes/FakeWatchLink";
import {
  revokeTokens,
  signIn,
  signOut,
  turnBackupOff,
  turnBackupOn,
} from "./actions/accountActions";
import type { World } from "./world/createWorld";

/** A condition during which the copies may differ. Either step can fail under another fault. */
interface Fault {
  start(world: World): unknown;
  end(world: World): unknown;
}

const ROUTE_PATTERNS = [/./, /^GET/, /^PUT/, /^DELETE/, /\/backup/, /\/progress/, /\/account/];
const { scheduleDelivery } = new FakeWatchLink();

/** Ending a fault can require that those above it have ended. */
export const FAULTS = {
  lostWatchLink: {
    start: ({ phone }) => phone.services.watchBridge.setStatus({ isReachable: false }),
    end: ({ phone }) => phone.services.watchBridge.setStatus({ isReachable: true }),
  },
  unreliableWatchLink: {
    start({ phone, random }) {
      phone.services.watchBridge.scheduleDelivery = (deliver) =>
        random.pickItem([[], [deliver], [deliver, deliver]]).forEach(scheduleDelivery);
    },
    end({ phone }) {
      phone.services.watchBridge.scheduleDelivery = scheduleDelivery;
      // Redelivers the latest context, which both platforms guarantee.
      phone.services.watchBridge.setStatus({});
    },
  },
  killedWatchApp: {
    start: ({ watch }) => watch.stop(),
    end: ({ watch }) => watch.start(),
  },
  phoneAppKilledWhileWriting: {
    start: ({ phone, random }) => (phone.remainingWriteCount = random.drawInteger(0, 6)),
    end: ({ phone }) => (phone.remainingWriteCount = Infinity),
  },
  fullStorage: {
    start: ({ phone }) => (phone.services.storage.shouldFailWrites = true),
    end: ({ phone }) => (phone.services.storage.shouldFailWrites = false),
  },
  killedPhoneApp: {
    start: ({ phone }) => phone.killApp(),
    end: ({ phone }) => phone.openApp(),
  },
  failingHealthStore: {
    start: ({ phone }) => (phone.services.healthStore.shouldFailWrites = true),
    end: ({ phone }) => (phone.services.healthStore.shouldFailWrites = false),
  },
  offline: {
    start: ({ phone }) => phone.services.isOnline.setState(false),
    end: ({ phone }) => phone.services.isOnline.setState(true),
  },
  refusedRequests: {
    start: ({ phone, random }) => (phone.network.refusedRoutes = random.pickItem(ROUTE_PATTERNS)),
    end: ({ phone }) => (phone.network.refusedRoutes = null),
  },
  lostResponses: {
    start: ({ phone, random }) =>
      (phone.network.unansweredRoutes = random.pickItem(ROUTE_PATTERNS)),
    end: ({ phone }) => (phone.network.unansweredRoutes = null),
  },
  signedOut: { start: signOut, end: signIn },
  revokedToken: { start: revokeTokens, end: signIn },
  reinstall: { start: ({ phone }) => phone.uninstallApp(), end: signIn },
  backupOff: { start: turnBackupOff, end: turnBackupOn },
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;
