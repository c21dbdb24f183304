import { createMemorySnapshotStorage } from "../../../../dev/watch/snapshotStorage";
import { WatchHost } from "../../../../dev/watch/WatchHost";
import { createMember, LOS_ANGELES } from "../../../support/groupServer";
import { startTestServer } from "../../../support/testServer";
import { formatDate, type Model } from "../model";
import { createRandom } from "./createRandom";
import { ManualClock } from "./ManualClock";
import { SimulatedPhone } from "./SimulatedPhone";

/** Starts the server, the user's phone and watch, and a second member in the daily-any group. */
export async function createWorld(seed: number) {
  const clock = new ManualClock();
  const server = await startTestServer({ clock: { now: () => new Date(clock.getNowMs()) } });
  const phone = new SimulatedPhone(server, clock);
  const { watchBridge, generateId } = phone.services;
  const snapshotStorage = createMemorySnapshotStorage();
  const createWatch = () =>
    new WatchHost({ link: watchBridge, clock, generateId, snapshotStorage });
  const model: Model = {
    sessions: [],
    formerSessions: [],
    joinedOn: formatDate(clock.getNowMs(), clock.timeZone),
    secondMember: { timeZone: LOS_ANGELES, bowCountByDate: {} },
  };

  const world = {
    random: createRandom(seed),
    clock,
    server,
    phone,
    watch: createWatch(),
    secondMember: await createMember(server, { timeZone: LOS_ANGELES }),
    model,

    rebootWatch() {
      world.watch.stop();
      world.watch = createWatch();
      world.watch.start();
    },

    async advanceTime(durationMs: number) {
      await phone.network.waitUntilIdle();
      clock.advanceBy(durationMs);
      world.watch.dispatch({ type: "ticked" });
      await phone.network.waitUntilIdle();
    },

    async stop() {
      world.watch.stop();
      phone.killApp();
      await phone.network.waitUntilIdle();
      phone.network.stop();
      await server.stop();
    },
  };
  return world;
}

export type World = Awaited<ReturnType<typeof createWorld>>;
