import { createFakeServices, type FakeServices } from "../../dev/fakes/createFakeServices";
import { FakeClock } from "../../dev/fakes/FakeClock";
import { type RunningApp, startApp } from "../../src/app/startApp";
import { sessionRepositoryAtom } from "../../src/atoms/recordAtoms";

const runningApps: RunningApp[] = [];

afterEach(() => runningApps.splice(0).forEach((app) => app.stop()));

/** Fake services whose clock starts at 09:00 on Wednesday 10 March 2027 in Seoul. */
export function createTestServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return createFakeServices({
    clock: new FakeClock({ now: "2027-03-10T09:00:00+09:00" }),
    reportError: jest.fn(),
    ...overrides,
  });
}

/** Starts every service with no screen, as a watch message does. Stops them after the test. */
export async function startTestApp(services = createTestServices()) {
  const app = startApp(services);
  runningApps.push(app);
  await app.loaded;
  return { ...app, services, sessionRepository: app.store.get(sessionRepositoryAtom) };
}
