import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { createLogger } from "../../../server/src/createLogger";
import { runCommand } from "../../../server/src/moderation/runCommand";
import {
  buildErrorResponse,
  createMember,
  joinGroup,
  setUpServerPerTest,
} from "../../support/groupServer";
import { subscribeUser } from "../../support/groupSocket";

const server = setUpServerPerTest();

const NOTE_REPORT_ID = "1";
const NICKNAME_REPORT_ID = "2";

let reporter;
let target;
let noteId: string;
beforeEach(async () => {
  target = await createMember(server, { nickname: "Mat Shop" });
  reporter = await createMember(server);
  noteId = (await target.postNote("Buy cushions")).body.id;
  await reportTarget(reporter, { noteId });
  await reportTarget(reporter);
});

function reportTarget(user, fields = {}) {
  return user.sendRequest("POST", "/reports", { targetUid: target.uid, reason: "spam", ...fields });
}

function runConsole(...args: string[]): Promise<string> {
  return runCommand({ ...server, logger: createLogger("error") }, args);
}

function spawnConsole(...args: string[]) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return promisify(execFile)("npm", ["run", "--silent", "moderate", "--", ...args], { env });
}

describe("the list", () => {
  test("shows each open report with what was reported", async () => {
    const output = await runConsole();

    expect(output).toMatch(/Report 1: note, spam.*"Buy cushions".*Report 2: nickname.*"Mat Shop"/s);
  });

  test("shows the reported nickname after the member has changed it", async () => {
    await target.sendRequest("PATCH", "/account", { nickname: "Bamboo" });

    expect(await runConsole()).toMatch(/Nickname +"Mat Shop"\s+Renamed +"Bamboo"/);
  });

  test("escapes every character that could control a terminal", async () => {
    // The API refuses such text, so this writes it directly.
    await server.pool.query("UPDATE notes SET text = $1", [
      "\u001b[2J\u009b\u007f\r\n\u202e\u2028절",
    ]);

    expect(await runConsole()).toContain('"\\u001b[2J\\u{9b}\\u{7f}\\r\\n\\u{202e}\\u{2028}절"');
  });
});

describe("hide-note", () => {
  test("hides the note from everyone", async () => {
    await runConsole("hide-note", NOTE_REPORT_ID);

    expect((await reporter.getGroup()).notes).toEqual([]);
    expect((await target.getGroup()).notes).toEqual([]);
  });

  test("allows no second note that day", async () => {
    await runConsole("hide-note", NOTE_REPORT_ID);

    expect(await target.postNote()).toMatchObject(buildErrorResponse(409, "note_already_posted"));
  });

  test("closes every report on that note and no other", async () => {
    await reportTarget(await createMember(server), { noteId });

    expect(await runConsole("hide-note", NOTE_REPORT_ID)).toContain("Closed: 1, 3.");
  });

  test("is refused for a report on a nickname", async () => {
    await expect(runConsole("hide-note", NICKNAME_REPORT_ID)).rejects.toThrow("no note to hide");
  });
});

describe("reset-nickname", () => {
  beforeEach(() => runConsole("reset-nickname", NICKNAME_REPORT_ID));

  test("removes the nickname from the member and the note", async () => {
    expect(await reporter.getGroup()).toMatchObject({
      members: [{ nickname: null }, { nickname: "Lotus" }],
      notes: [{ nickname: null }],
    });
  });

  test("makes posting need a new nickname", async () => {
    server.clock.setTime("2027-03-11T12:00:00+09:00");

    expect(await target.postNote()).toMatchObject(buildErrorResponse(409, "nickname_required"));
  });
});

describe("suspend", () => {
  beforeEach(() => runConsole("suspend", NOTE_REPORT_ID));

  test("removes the member and their notes from the group", async () => {
    expect(await reporter.getGroup()).toMatchObject({ memberCount: 1, notes: [] });
  });

  test("refuses a new join", async () => {
    const response = await joinGroup(target, target.groupId);

    expect(response).toMatchObject(buildErrorResponse(403, "account_suspended"));
  });

  test("leaves the backup available", async () => {
    expect((await target.sendRequest("GET", "/backup/sessions")).status).toBe(200);
  });

  test("closes every report on the account", async () => {
    expect(await runConsole()).toBe("No open reports.");
  });

  test("is ended by reinstate", async () => {
    await runConsole("reinstate", NOTE_REPORT_ID);

    expect((await joinGroup(target, target.groupId)).status).toBe(200);
  });
});

describe("dismiss", () => {
  beforeEach(() => runConsole("dismiss", NOTE_REPORT_ID));

  test("closes only that report", async () => {
    expect((await runConsole()).match(/^Report \d+/gm)).toEqual(["Report 2"]);
  });

  test("leaves the note", async () => {
    expect((await reporter.getGroup()).notes).toHaveLength(1);
  });
});

test.each(["ban 1", "dismiss", "dismiss one", "dismiss 1 2"])(
  "refuses %j with the usage",
  async (commandLine) => {
    await expect(runConsole(...commandLine.split(" "))).rejects.toThrow("Usage:");
  },
);

describe("npm run moderate", () => {
  test("ends a suspended member's subscription on the running server", async () => {
    const author = await createMember(server);
    const control = await subscribeUser(server, reporter);
    const subscription = await subscribeUser(server, target);

    await spawnConsole("suspend", NOTE_REPORT_ID);
    await control.waitForEvent("group:progress", ({ memberCount }) => memberCount === 2);
    await author.postNote();

    expect(await subscription.signOutAndListEvents("note:new")).toEqual([]);
  });

  test("exits with 1 and one line for an unknown report", async () => {
    await expect(spawnConsole("dismiss", "99")).rejects.toMatchObject({
      code: 1,
      stderr: "No report has the id 99\n",
    });
  });
});
