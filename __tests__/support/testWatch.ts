import { range } from "es-toolkit";

import type { FakeServices } from "../../dev/fakes/createFakeServices";
import { createMemorySnapshotStorage } from "../../dev/watch/snapshotStorage";
import { WatchHost } from "../../dev/watch/WatchHost";
import type { WatchButton } from "../../watch/typescript/events";

const runningWatches: WatchHost[] = [];

afterEach(() => runningWatches.splice(0).forEach((watch) => watch.stop()));

/** Starts the reference watch core on the link of `services`. Stops it after the test. */
export function startTestWatch({ watchBridge, clock, generateId }: FakeServices): WatchHost {
  const watch = new WatchHost({
    link: watchBridge,
    clock,
    generateId,
    snapshotStorage: createMemorySnapshotStorage(),
  });
  runningWatches.push(watch);
  watch.start();
  return watch;
}

export function pressButtons(watch: WatchHost, ...buttons: WatchButton[]): void {
  buttons.forEach((button) => watch.pressButton(button));
}

/** Records a session with the +1 button, which is faster than playing motion, and returns its id. */
export function recordBowSession(watch: WatchHost, count: number): string {
  pressButtons(watch, "bow", "start", ...range(count).map(() => "plus" as const));
  const sessionId = watch.getState().bowSession.id;
  pressButtons(watch, "pause", "finish", "done");
  return sessionId;
}
