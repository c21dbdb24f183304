import type { PracticeSession } from "@hapjang/contracts/sessions";
import { renderAsync } from "@testing-library/react-native";

import type { FakeServices } from "../../dev/fakes/createFakeServices";
import { fakeComponents } from "../../dev/fakes/fakeComponents";
import { seedReturningUser } from "../../dev/samples/seedReturningUser";
import { App } from "../../src/app/App";
import { createTestServices, startTestApp } from "./startTestApp";

interface RenderOptions {
  services?: FakeServices;
  /** Stored before the app starts. */
  sessions?: PracticeSession[];
  isFirstUse?: boolean;
}

/** Renders the whole app on fake services. It opens on Today unless `isFirstUse` is set. */
export async function renderApp({
  services = createTestServices(),
  sessions = [],
  isFirstUse = false,
}: RenderOptions = {}) {
  if (!isFirstUse) {
    await seedReturningUser(services, sessions);
  }
  const app = await startTestApp(services);
  await renderAsync(<App store={app.store} components={fakeComponents} />);
  return app;
}
