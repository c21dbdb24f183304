import {
  buildErrorResponse,
  createMember,
  joinGroup,
  LOS_ANGELES,
  setUpServerPerTest,
  TODAY,
} from "../../support/groupServer";

const server = setUpServerPerTest();

const ALREADY_POSTED = buildErrorResponse(409, "note_already_posted");

describe("the daily limit", () => {
  let member;
  beforeEach(async () => {
    member = await createMember(server);
    await member.postNote();
  });

  test("holds until the member's midnight", async () => {
    server.clock.setTime("2027-03-10T23:59:59+09:00");

    expect((await member.getGroup()).hasPostedNote).toBe(true);
    expect(await member.postNote()).toMatchObject(ALREADY_POSTED);
  });

  test("ends at the member's midnight", async () => {
    server.clock.setTime("2027-03-11T00:00:00+09:00");

    expect((await member.getGroup()).hasPostedNote).toBe(false);
    expect((await member.postNote()).body.date).toBe("2027-03-11");
  });

  test("holds after leaving and rejoining", async () => {
    await member.leaveGroup();
    await joinGroup(member, member.groupId);

    expect(await member.postNote()).toMatchObject(ALREADY_POSTED);
  });
});

describe("reading", () => {
  test("shows a note to the other members under its author's nickname", async () => {
    const author = await createMember(server, { nickname: "Pine Wind" });
    const reader = await createMember(server);

    await author.postNote("Good morning");

    expect(await reader.getGroup()).toMatchObject({
      hasPostedNote: false,
      notes: [{ uid: author.uid, nickname: "Pine Wind", date: TODAY, text: "Good morning" }],
    });
  });

  test.each([
    ["Asia/Seoul", LOS_ANGELES, "2027-03-10T23:59:00+09:00", 1],
    [LOS_ANGELES, "Asia/Seoul", "2027-03-10T23:59:00+09:00", 1],
    ["Asia/Seoul", LOS_ANGELES, "2027-03-11T00:00:00+09:00", 0],
    [LOS_ANGELES, "Asia/Seoul", "2027-03-11T00:00:00+09:00", 0],
  ])(
    "keeps a note from %s for a reader in %s until both days end: at %s, %i",
    async (authorZone, readerZone, time, noteCount) => {
      const author = await createMember(server, { timeZone: authorZone });
      const reader = await createMember(server, { timeZone: readerZone });
      await author.postNote();

      server.clock.setTime(time);

      expect((await reader.getGroup()).notes).toHaveLength(noteCount);
    },
  );
});

describe("posting", () => {
  test.each([
    ["100 family emoji", "👨‍👩‍👧‍👦".repeat(100), "👨‍👩‍👧‍👦".repeat(100)],
    ["100 decomposed syllables", "절".normalize("NFD").repeat(100), "절".repeat(100)],
    ["surrounding spaces and a line break", " Cold\nfloor ", "Cold floor"],
    ["quotes and markup", `It's <b>"108"</b>; -- $1`, `It's <b>"108"</b>; -- $1`],
  ])("accepts %s", async (_name, text, expectedText) => {
    const member = await createMember(server);

    await member.postNote(text);

    expect((await member.getGroup()).notes).toMatchObject([{ text: expectedText }]);
  });

  test.each([
    ["101 characters", "a".repeat(101), 400],
    ["only white space", " \u200b ", 400],
    ["a control character", "Hello\u001b[2J", 400],
    ["a listed word", "what the fuck", 422],
  ])("refuses %s and keeps the day's note available", async (_name, text, status) => {
    const member = await createMember(server);

    expect((await member.postNote(text)).status).toBe(status);
    expect((await member.postNote()).status).toBe(200);
  });

  test("refuses 60,000 combining marks before it normalises them", async () => {
    const member = await createMember(server);

    const { body } = await member.postNote("\u0301".repeat(30_000) + "\u0316".repeat(30_000));

    expect(body.error.message).toBe("body.text: must not exceed 2000 code units");
  });

  test("is refused in a silent group", async () => {
    const member = await createMember(server, { series: "silent" });

    expect(await member.postNote()).toMatchObject(buildErrorResponse(403, "notes_disabled"));
  });

  test("needs a membership", async () => {
    const member = await createMember(server);
    await member.leaveGroup();

    expect(await member.postNote()).toMatchObject(buildErrorResponse(403, "not_member"));
  });
});
