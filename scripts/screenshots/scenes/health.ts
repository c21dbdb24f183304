import type { FakeHealthStore } from "../../../dev/fakes/FakeHealthStore";
import { buildBowSession } from "../../../dev/samples/buildSessions";
import type { Scene, SceneContext } from "../Scene";

async function openHealthScreen({ phone, t }: SceneContext) {
  await phone.getByRole("button", { name: t("common.settings") }).click();
  await phone.getByRole("button", { name: t("health.appleHealth.name") }).click();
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
];
