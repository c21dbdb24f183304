import { buildPracticeGoal } from "../../../dev/samples/buildPracticeGoal";
import {
  MAX_INTENTION_LENGTH,
  type PracticeGoal,
  practiceGoalsDefinition,
} from "../../../src/models/practiceGoal";
import type { Scene, SceneContext } from "../Scene";
import { fillField, pressButton, pressRow } from "../steps/navigation";
import { restartWithValues } from "../steps/storage";

const INTENTIONS = {
  en: "For my mother’s recovery, and for a quieter mind. ",
  ko: "어머니의 쾌유와 고요한 마음을 발원합니다. ",
};

const GOALS = {
  hundredDays: { dayCount: 100, dailyBowCount: 54, startDate: "2027-02-02" },
  sevenWeeks: { dayCount: 49, startDate: "2027-02-10" },
  threeWeeks: { dayCount: 21, startDate: "2027-02-27" },
  oneWeek: { startDate: "2027-03-08" },
  upcoming: { dayCount: 49, startDate: "2027-03-15" },
  fulfilled: { dailyBowCount: 54 },
  completed: { dayCount: 21, startDate: "2027-01-26", isCelebrated: true },
  ended: { dayCount: 49, startDate: "2027-01-25", stopDate: "2027-02-12" },
  overfull: { dayCount: 100, dailyBowCount: 3000, startDate: "2026-12-02" },
} satisfies Record<string, Partial<PracticeGoal>>;

function storeGoals(context: SceneContext, ...goals: Partial<PracticeGoal>[]) {
  const intention = INTENTIONS[context.language];
  return restartWithValues(context, {
    [practiceGoalsDefinition.key]: goals.map((goal) => buildPracticeGoal({ intention, ...goal })),
  });
}

async function openCurrentGoal(context: SceneContext, ...goals: Partial<PracticeGoal>[]) {
  await storeGoals(context, ...goals);
  await pressRow(context, context.t("goal.cardTitle"));
}

function openIntroduction(context: SceneContext) {
  return pressRow(context, context.t("goal.create"));
}

async function openPastGoal(context: SceneContext, status: "completed" | "ended") {
  await storeGoals(context, GOALS[status]);
  await openIntroduction(context);
  await pressRow(context, context.t(`goal.status.${status}`));
}

async function openEditor(context: SceneContext, intention: string) {
  await openIntroduction(context);
  await pressButton(context, context.t("goal.create"));
  await fillField(context, context.t("goal.editor.intention"), intention);
}

export const scenes: Scene[] = [
  { name: "goal-today", height: 980, prepare: (context) => storeGoals(context, GOALS.hundredDays) },
  { name: "goal-introduction", prepare: openIntroduction },
  {
    name: "goal-active-100",
    height: 1360,
    prepare: (context) => openCurrentGoal(context, GOALS.hundredDays, GOALS.completed, GOALS.ended),
  },
  { name: "goal-active-49", prepare: (context) => openCurrentGoal(context, GOALS.sevenWeeks) },
  { name: "goal-active-21", prepare: (context) => openCurrentGoal(context, GOALS.threeWeeks) },
  { name: "goal-active-7", prepare: (context) => openCurrentGoal(context, GOALS.oneWeek) },
  { name: "goal-upcoming", prepare: (context) => openCurrentGoal(context, GOALS.upcoming) },
  {
    name: "goal-overfull",
    sample: "overfull",
    height: 1100,
    prepare: (context) =>
      openCurrentGoal(context, {
        ...GOALS.overfull,
        intention: "".padEnd(MAX_INTENTION_LENGTH, INTENTIONS[context.language]),
      }),
  },
  { name: "goal-celebration", prepare: (context) => storeGoals(context, GOALS.fulfilled) },
  {
    name: "goal-past-completed",
    height: 1160,
    prepare: (context) => openPastGoal(context, "completed"),
  },
  { name: "goal-past-ended", prepare: (context) => openPastGoal(context, "ended") },
  {
    name: "goal-end-confirmation",
    async prepare(context) {
      await openCurrentGoal(context, GOALS.oneWeek);
      await pressButton(context, context.t("goal.end.button"));
    },
  },
  { name: "goal-editor-new", prepare: (context) => openEditor(context, "") },
  {
    name: "goal-editor-invalid",
    height: 860,
    async prepare(context) {
      await openEditor(context, INTENTIONS[context.language].repeat(9));
      await fillField(context, context.t("goal.editor.dailyBowCount"), "3001");
      await pressButton(context, context.t("goal.editor.submit"));
    },
  },
  {
    name: "goal-editor-discard",
    async prepare(context) {
      await openEditor(context, INTENTIONS[context.language]);
      await pressButton(context, context.t("common.back"));
    },
  },
];
