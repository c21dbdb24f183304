import { getPersonalVerseKey } from "../../../src/core/records/personalVerseStore";
import { MAX_PERSONAL_VERSE_LENGTH } from "../../../src/models/personalVerse";
import type { Scene, SceneContext } from "../Scene";
import { fillField, pressButton, pressRow } from "../steps/navigation";
import { restartWithValues } from "../steps/storage";

const PERSONAL_VERSE_DATES = ["2027-03-02", "2027-03-10", "2027-03-15", "2027-03-27"];
const PERSONAL_TEXTS = {
  en: "Lower the head, and the heart follows.\nBegin again tomorrow. ",
  ko: "머리를 낮추면 마음도 따라 낮아진다.\n내일 다시 처음처럼. ",
};

function buildLongText({ language }: SceneContext, length: number) {
  return "".padEnd(length, PERSONAL_TEXTS[language].replace("\n", " "));
}

function storeVerses(context: SceneContext, text = PERSONAL_TEXTS[context.language]) {
  const entries = PERSONAL_VERSE_DATES.map((date) => [getPersonalVerseKey(date), { date, text }]);
  return restartWithValues(context, Object.fromEntries(entries));
}

async function openVerse(context: SceneContext, ...buttonNames: string[]) {
  await pressRow(context, context.t("verse.today"));
  for (const name of buttonNames) {
    await pressButton(context, name);
  }
}

export const scenes: Scene[] = [
  { name: "verse-today-personal", height: 1200, prepare: storeVerses },
  { name: "verse-daily", prepare: openVerse },
  {
    name: "verse-longest",
    height: 860,
    async prepare(context) {
      const { t } = context;
      // The longest verse falls on 15 October.
      const monthSteps = Array.from({ length: 7 }, () => t("history.next.month"));
      await openVerse(context, t("verse.calendar.title"), ...monthSteps);
      await pressButton(context, /October 15|10월 15일/);
      await pressRow(context, t("verse.calendar.dayVerse"));
    },
  },
  {
    name: "verse-personal",
    height: 860,
    async prepare(context) {
      await storeVerses(context);
      await openVerse(context);
    },
  },
  {
    name: "verse-overfull",
    height: 1200,
    async prepare(context) {
      await storeVerses(context, buildLongText(context, MAX_PERSONAL_VERSE_LENGTH));
      await openVerse(context);
    },
  },
  {
    name: "verse-calendar-empty",
    prepare: (context) => openVerse(context, context.t("verse.calendar.title")),
  },
  {
    name: "verse-calendar-marked",
    async prepare(context) {
      await storeVerses(context);
      await openVerse(context, context.t("verse.calendar.title"));
    },
  },
  {
    name: "verse-editor-new",
    prepare: (context) => openVerse(context, context.t("verse.personal.write")),
  },
  {
    name: "verse-editor-too-long",
    async prepare(context) {
      await storeVerses(context);
      await openVerse(context, context.t("verse.personal.edit"));
      await fillField(context, context.t("verse.personal.title"), buildLongText(context, 520));
    },
  },
  {
    name: "verse-editor-delete",
    async prepare(context) {
      await storeVerses(context);
      await openVerse(context, context.t("verse.personal.edit"), context.t("verse.delete.button"));
    },
  },
];
