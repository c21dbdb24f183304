import type { PracticeSession } from "@hapjang/contracts/sessions";

import { buildPracticeGoal } from "../../dev/samples/buildPracticeGoal";
import { createStoredValue } from "../../src/core/storage/storedValue";
import { type PracticeGoal, practiceGoalsDefinition } from "../../src/models/practiceGoal";
import { renderApp } from "./renderApp";
import { createTestServices } from "./startTestApp";

export async function renderAppWithGoals(
  goals: Partial<PracticeGoal>[],
  sessions: PracticeSession[] = [],
) {
  const services = createTestServices();
  await createStoredValue(services.storage, practiceGoalsDefinition).update(() =>
    goals.map(buildPracticeGoal),
  );
  return renderApp({ services, sessions });
}
