import { setImmediate } from "node:timers/promises";

import { createFakeServices, type FakeServices } from "../../../../dev/fakes/createFakeServices";
import type { FakeClock } from "../../../../dev/fakes/FakeClock";
import { FakeSignIn } from "../../../../dev/fakes/FakeSignIn";
import { FakeStorage } from "../../../../dev/fakes/FakeStorage";
import { type RunningApp, startApp } from "../../../../src/app/startApp";
import { databaseAtom } from "../../../../src/atoms/deviceAtoms";
import type { AppStore } from "../../../../src/atoms/serviceAtoms";
import type { TestServer } from "../../../support/testServer";
import { SimulatedNetwork } from "./SimulatedNetwork";

export const USER_SUBJECT = "simulated-user";

/** A phone whose storage, keychain and health store outlive the app's process. */
export class SimulatedPhone {
  readonly services: FakeServices;
  readonly network: SimulatedNetwork;
  /** The app is killed when it attempts more storage writes than this. */
  remainingWriteCount = Infinity;

  private app: RunningApp | null = null;

  constructor(server: TestServer, clock: FakeClock) {
    this.network = new SimulatedNetwork(
      server.apiUrl,
      () => this.app !== null && this.services.isOnline.getState(),
    );
    this.services = createFakeServices({
      apiBaseUrl: this.network.baseUrl,
      clock,
      reportError: jest.fn(),
      signIn: new FakeSignIn(server.issuerUrl, async () => USER_SUBJECT),
      storage: this.createStorage(),
    });
  }

  /** Returns `undefined` while the app is not running. */
  getStore(): AppStore | undefined {
    return this.app?.store;
  }

  /**
   * Brings the app to the front, launching it if needed, runs `interact`, and leaves the app. Like
   * a user, it does not wait for the app's own requests.
   */
  async openApp<Result>(interact?: (store: AppStore) => Result): Promise<Awaited<Result>> {
    if (!this.app) {
      // The killed app's work in progress must end first, or it could write again.
      await this.network.waitUntilIdle();
    }
    this.services.isForeground.setState(true);
    this.app ??= startApp(this.services);
    const { store, loaded } = this.app;
    try {
      await loaded;
      await requireDatabase(store);
      return await interact?.(store);
    } finally {
      await setImmediate();
      this.services.isForeground.setState(false);
    }
  }

  /** Work in progress runs on, but can neither write nor reach the network. */
  killApp(): void {
    this.app?.stop();
    this.app = null;
    this.remainingWriteCount = Infinity;
  }

  /** As on iOS, the keychain and the health entries stay, and the health permission does not. */
  uninstallApp(): void {
    this.killApp();
    this.services.storage = this.createStorage();
    this.services.healthStore.writableTypes = [];
  }

  private createStorage(): FakeStorage {
    const storage = new FakeStorage();
    const setMany = storage.setMany.bind(storage);
    storage.setMany = async (entries) => {
      if (this.remainingWriteCount-- === 0) {
        this.killApp();
      }
      if (!this.app) {
        throw new Error("The app was killed before this write");
      }
      await setMany(entries);
    };
    return storage;
  }
}

/** Retries a failed load once. The app shows no other screen until a load succeeds. */
async function requireDatabase(store: AppStore): Promise<void> {
  const database = store.get(databaseAtom);
  if (database.getState().status !== "ready") {
    await database.load();
  }
  if (database.getState().status !== "ready") {
    throw new Error("The local database failed to load");
  }
}
