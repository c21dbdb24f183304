import type { PracticeGoal } from "../../src/models/practiceGoal";

export function buildPracticeGoal(fields: Partial<PracticeGoal> = {}): PracticeGoal {
  return {
    id: crypto.randomUUID(),
    dailyBowCount: 108,
    dayCount: 7,
    startDate: "2027-03-04",
    intention: "",
    stopDate: null,
    isCelebrated: false,
    ...fields,
  };
}
