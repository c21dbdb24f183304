import { screen } from "@testing-library/react-native";

import { FakeClock } from "../../../dev/fakes/FakeClock";
import { personalVersesAtom } from "../../../src/atoms/personalVerseAtoms";
import { createPersonalVerseStore } from "../../../src/core/records/personalVerseStore";
import { getVerse } from "../../../src/features/verse/services/verseSchedule";
import { fontFamilies } from "../../../src/theme/fonts";
import { renderApp } from "../../support/renderApp";
import { reopenAppAt } from "../../support/reopenAppAt";
import { createTestServices } from "../../support/startTestApp";
import { fillField, pressButton } from "../../support/userSteps";

const TODAY = "2027-03-10";
const VERSE = getVerse(TODAY);
const PERSONAL_VERSE = { date: TODAY, text: "Begin again." };

function enterText(text) {
  return fillField("Your own verse", text);
}

async function renderToday(personalVerses = [], overrides = {}) {
  const services = createTestServices(overrides);
  await createPersonalVerseStore(services.storage).importVerses(personalVerses);
  return renderApp({ services });
}

async function openVerse(personalVerses = [], ...buttonNames) {
  const app = await renderToday(personalVerses);
  for (const name of [/Today’s verse/, ...buttonNames]) {
    await pressButton(name);
  }
  return app;
}

describe("Today's card", () => {
  test.each([
    ["en", fontFamilies.serif],
    ["ko", fontFamilies.koreanSerif],
  ])("sets the %s verse in %s", async (language, fontFamily) => {
    await renderToday([], { getPreferredLocales: () => [language] });

    expect(screen.getByText(VERSE[language].text)).toHaveStyle({ fontFamily });
  });

  test("sets typed Hangul in Gowun Batang while the app is in English", async () => {
    await renderToday([{ date: TODAY, text: "Today: 하심" }]);

    expect(screen.getByText("Today: 하심")).toHaveStyle({ fontFamily: fontFamilies.koreanSerif });
  });

  test.each([
    ["2027-01-08", "Jan 8 · lunar 12/1"],
    ["2028-06-23", "Jun 23 · lunar leap 5/1"],
    ["2052-01-08", "Jan 8"],
  ])("labels %s as “%s”", async (date, expectedLabel) => {
    await renderToday([], { clock: new FakeClock({ now: `${date}T09:00:00+09:00` }) });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test("shows a personal verse above the bundled one", async () => {
    await renderToday([PERSONAL_VERSE]);

    expect(screen.getByRole("button", { name: /Today’s verse/ })).toHaveTextContent(
      `Begin again.Your own verse${VERSE.en.text}`,
      { exact: false },
    );
  });

  test("leads to the explanation", async () => {
    await openVerse();

    expect(screen.getByText(VERSE.en.explanation)).toBeOnTheScreen();
  });
});

describe("after midnight", () => {
  test("the verse opened from Today changes to the new day's", async () => {
    const app = await openVerse();

    await reopenAppAt(app, "2027-03-11T05:00:00+09:00");

    expect(screen.getByText(getVerse("2027-03-11").en.explanation)).toBeOnTheScreen();
  });

  test("a draft is saved on the date for which it was begun", async () => {
    const app = await openVerse([], "Write a verse");
    await enterText("Begun before midnight");
    await reopenAppAt(app, "2027-03-11T00:01:00+09:00");

    await pressButton("Save");

    expect([...app.store.get(personalVersesAtom).keys()]).toEqual([TODAY]);
  });
});

describe("the calendar", () => {
  test("marks the dates that have a personal verse", async () => {
    await openVerse([{ date: "2027-03-15", text: "Later" }], "Verse calendar");

    const markedDays = screen.getAllByRole("button", { name: /has your verse/ });
    expect(markedDays).toHaveLength(1);
    expect(markedDays[0]).toHaveTextContent("15");
  });

  test("opens the verse of another date", async () => {
    await openVerse([], "Verse calendar", "Saturday, March 20");

    await pressButton(/The day’s verse/);

    expect(screen.getByText(getVerse("2027-03-20").en.explanation)).toBeOnTheScreen();
  });

  test("writes a verse on a future date", async () => {
    const app = await openVerse([], "Verse calendar", "Next month", /April 15/, "Write a verse");
    await enterText("첫 줄\n\n둘째 줄");

    await pressButton("Save");

    expect([...app.store.get(personalVersesAtom)]).toEqual([["2027-04-15", "첫 줄\n\n둘째 줄"]]);
  });
});

describe("the editor", () => {
  test("returns to the edited verse after a save", async () => {
    await openVerse([PERSONAL_VERSE], "Edit your verse");
    await enterText("Begin once more.");

    await pressButton("Save");

    expect(await screen.findByText("What it means")).toBeOnTheScreen();
    expect(screen.getByText("Begin once more.")).toBeOnTheScreen();
  });

  test("counts an emoji sequence as one character", async () => {
    await openVerse([], "Write a verse");

    await enterText("🧘🏽‍♀️".repeat(500));

    expect(screen.getByText("500 of 500 characters")).toBeOnTheScreen();
  });

  test.each([
    ["white space", " \n ", "Write a few words before saving."],
    ["invisible characters", "\u200B\u3164", "Write a few words before saving."],
    ["501 characters", "절".repeat(501), "That’s 501 characters. Shorten it to 500."],
  ])("refuses to save %s", async (_description, text, expectedMessage) => {
    const app = await openVerse([], "Write a verse");
    await enterText(text);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(app.store.get(personalVersesAtom).size).toBe(0);
  });

  test("keeps unsaved text when the user goes back and then declines to discard it", async () => {
    await openVerse([], "Write a verse");
    await enterText("Half a thought");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  test("keeps the text when the save fails", async () => {
    const app = await openVerse([], "Write a verse");
    await enterText("Half a thought");
    app.services.storage.shouldFailWrites = true;

    await pressButton("Save");

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  test.each([
    ["Delete", 0],
    ["Cancel", 1],
  ])("“%s” in the deletion dialog leaves %i verses", async (buttonName, expectedCount) => {
    const app = await openVerse([PERSONAL_VERSE], "Edit your verse", "Delete this verse");

    await pressButton(buttonName);

    expect(app.store.get(personalVersesAtom).size).toBe(expectedCount);
  });
});
