import type { PracticeSession } from "@hapjang/contracts/sessions";
import { escapeRegExp } from "es-toolkit/string";

import { buildSampleMetrics } from "../../../dev/samples/buildSampleMetrics";
import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { createFormatters } from "../../../src/core/i18n/createFormatters";
import type { SessionMetrics } from "../../../src/models/records";
import type { Scene, SceneContext } from "../Scene";
import { fillField, openTab, pressButton, selectOption } from "../steps/navigation";

type Step = (context: SceneContext) => Promise<unknown>;

function runSteps(...steps: Step[]): Step {
  return async (context) => {
    await openTab(context, "History");
    for (const step of steps) {
      await step(context);
    }
  };
}

function pressButtonContaining(getText: (context: SceneContext) => string): Step {
  return (context) => pressButton(context, new RegExp(escapeRegExp(getText(context))));
}

function selectSegment(
  key: `views.${"list" | "trends"}` | `trends.periods.${"month" | "year"}`,
): Step {
  return (context) => selectOption(context, context.t(`history.${key}`));
}

function selectDate(date: string): Step {
  return pressButtonContaining(({ language }) =>
    createFormatters(language).formatDate(date, "weekdayMonthDay"),
  );
}

function openBowSession(count: number): Step {
  return pressButtonContaining(({ t }) => t("common.bowCount", { count }));
}

function typeCount(text: string): Step {
  return (context) => fillField(context, context.t("history.bow.countLabel"), text);
}

function addSession(session: PracticeSession, metrics?: SessionMetrics): Step {
  return ({ page }) =>
    page.evaluate(
      (added) => window.hapjang.sessionRepository.addSession(added.session, added.metrics),
      { session, metrics },
    );
}

function setStorageFault(fault: "shouldFailReads" | "shouldFailWrites"): Step {
  return ({ page }) =>
    page.evaluate((name) => {
      window.hapjang.services.storage[name] = true;
    }, fault);
}

const openAddSession = pressButtonContaining(({ t }) => t("history.add.action"));
const openCountDialog = pressButtonContaining(({ t }) => t("history.bow.typeHint"));
const saveCount = pressButtonContaining(({ t }) => t("common.save"));

const shortSession = buildBowSession({ count: 21, target: 21 });
const overnightSession = buildBowSession({
  startedAt: "2027-03-09T21:00:00+09:00",
  count: 3000,
  target: 3000,
  durationSec: 23_400,
  corrections: 12,
  source: "edited",
});
const overnightMetrics = buildSampleMetrics(overnightSession);
// Removes 40 minutes of readings, to show a gap in the chart.
overnightMetrics.hrSamples.splice(1000, 240);

export const scenes: Scene[] = [
  { name: "history-calendar", prepare: runSteps() },
  {
    name: "history-calendar-full-month",
    height: 980,
    prepare: runSteps(
      pressButtonContaining(({ t }) => t("history.previous.month")),
      selectDate("2027-02-20"),
    ),
  },
  {
    name: "history-calendar-overfull",
    sample: "overfull",
    height: 1060,
    prepare: runSteps(addSession(overnightSession)),
  },
  { name: "history-month-picker", prepare: runSteps(pressButtonContaining(() => "2027")) },
  { name: "history-empty", sample: "empty", prepare: runSteps() },
  { name: "history-list", sample: "decade", prepare: runSteps(selectSegment("views.list")) },
  { name: "history-trends-week", height: 980, prepare: runSteps(selectSegment("views.trends")) },
  {
    name: "history-trends-month",
    sample: "decade",
    height: 980,
    prepare: runSteps(selectSegment("views.trends"), selectSegment("trends.periods.month")),
  },
  {
    name: "history-trends-year-overfull",
    sample: "overfull",
    height: 980,
    prepare: runSteps(
      selectSegment("views.trends"),
      selectSegment("trends.periods.year"),
      pressButtonContaining(({ t }) => t("history.previous.year")),
    ),
  },
  { name: "session-bow", prepare: runSteps(selectDate("2027-03-09"), openBowSession(108)) },
  {
    name: "session-badges",
    sample: "week",
    height: 1200,
    prepare: runSteps(selectDate("2027-03-04"), openBowSession(108)),
  },
  {
    name: "session-overnight",
    sample: "overfull",
    height: 860,
    prepare: runSteps(
      addSession(overnightSession, overnightMetrics),
      selectDate("2027-03-09"),
      openBowSession(3000),
    ),
  },
  {
    name: "session-short",
    height: 760,
    prepare: runSteps(
      addSession(shortSession, buildSampleMetrics(shortSession)),
      openBowSession(21),
    ),
  },
  {
    name: "session-no-heart-rate",
    prepare: runSteps(addSession(shortSession), openBowSession(21)),
  },
  {
    name: "session-heart-rate-failed",
    prepare: runSteps(setStorageFault("shouldFailReads"), openBowSession(84)),
  },
  {
    name: "session-count-invalid",
    prepare: runSteps(openBowSession(84), openCountDialog, typeCount("3001"), saveCount),
  },
  {
    name: "session-save-failed",
    prepare: runSteps(
      openBowSession(84),
      setStorageFault("shouldFailWrites"),
      openCountDialog,
      typeCount("50"),
      saveCount,
    ),
  },
  {
    name: "session-delete",
    prepare: runSteps(
      openBowSession(84),
      pressButtonContaining(({ t }) => t("history.detail.delete")),
    ),
  },
  {
    name: "session-missing",
    prepare: runSteps(addSession(shortSession), openBowSession(21), ({ page }) =>
      page.evaluate((id) => window.hapjang.sessionRepository.deleteSession(id), shortSession.id),
    ),
  },
  {
    name: "session-meditation",
    prepare: runSteps(
      addSession(buildMeditationSession({ plannedMin: 10, actualSec: 200 })),
      pressButtonContaining(({ t }) => t("history.row.endedEarly")),
    ),
  },
  { name: "session-add", prepare: runSteps(openAddSession) },
  {
    name: "session-add-in-future",
    height: 760,
    prepare: runSteps(
      openAddSession,
      typeCount("3000"),
      pressButtonContaining(({ t }) => t("history.add.submit")),
    ),
  },
];
