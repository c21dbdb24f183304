import type { FakeHealthStore } from "../../../dev/fakes/FakeHealthStore";
import { buildBowSession } from "../../../dev/samples/buildSessions";
import type { Scene, SceneContext } from "../Scene";
import { openSettingsPage } from "../steps/navigation";

function openHealthScreen(context: SceneContext) {
  return openSettingsPage(context, context.t("health.appleHealth.name"));
}

/** Adding a session makes the app ask a store with `storeFields` for access. */
function buildScene(name: string, storeFields: Partial<FakeHealthStore>): Scene {
  return {
    name,
    async prepare(context) {
      await context.page.evaluate(
        ({ fields, session }) => {
          Object.assign(window.hapjang.services.healthStore, fields);
          return window.hapjang.sessionRepository.addSession(session);
        },
        { fields: storeFields, session: buildBowSession({ count: 3 }) },
      );
      await openHealthScreen(context);
    },
  };
}

export const scenes: Scene[] = [
  { name: "health-first-use", prepare: openHealthScreen },
  buildScene("health-allowed", {}),
  buildScene("health-denied", { typesToGrant: [] }),
  buildScene("health-write-failed", { shouldFailWrites: true }),
  buildScene("health-unavailable", { isAvailable: false }),
  {
    name: "health-check-failed",
    async prepare(context) {
      await context.page.evaluate(() => {
        const { healthStore, isForeground } = window.hapjang.services;
        healthStore.getAccess = () => Promise.reject(new Error("the health service is busy"));
        isForeground.setState(false);
        isForeground.setState(true);
      });
      await openHealthScreen(context);
    },
  },
];
