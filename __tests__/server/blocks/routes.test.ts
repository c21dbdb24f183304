import { randomUUID } from "node:crypto";

import { MAX_BLOCK_COUNT } from "@hapjang/contracts/api/blocks";
import { countBy } from "es-toolkit";

import { createMember, insertAccounts, setUpServerPerTest } from "../../support/groupServer";

const server = setUpServerPerTest();

let author;
let reader;
beforeEach(async () => {
  author = await createMember(server, { nickname: "Pine Wind" });
  reader = await createMember(server);
  await author.postNote();
});

test("hides a blocked member's notes immediately", async () => {
  await reader.blockMember(author);

  expect((await reader.getGroup()).notes).toEqual([]);
});

test("marks a blocked member in the member list", async () => {
  await reader.blockMember(author);

  expect((await reader.getGroup()).members).toMatchObject([
    { uid: author.uid, isBlocked: true },
    { isBlocked: false },
  ]);
});

test("changes nothing that the blocked member sees", async () => {
  await reader.postNote();
  const groupBefore = await author.getGroup();

  await reader.blockMember(author);

  expect(await author.getGroup()).toEqual(groupBefore);
});

test("lists a member who was blocked twice once", async () => {
  await reader.blockMember(author);
  await reader.blockMember(author);

  const { body } = await reader.sendRequest("GET", "/blocks");

  expect(body.blockedMembers).toEqual([{ uid: author.uid, nickname: "Pine Wind" }]);
});

test("shows the notes again after unblocking", async () => {
  await reader.blockMember(author);

  await reader.sendRequest("DELETE", `/blocks/${author.uid}`);

  expect((await reader.getGroup()).notes).toHaveLength(1);
});

test("refuses the user's own uid", async () => {
  expect((await reader.blockMember(reader)).status).toBe(400);
});

test("answers 404 for an unknown uid", async () => {
  expect((await reader.blockMember({ uid: randomUUID() })).status).toBe(404);
});

describe("with room for one more block", () => {
  beforeEach(async () => {
    await server.pool.query(
      "INSERT INTO blocks (uid, blocked_uid, created_at) SELECT $1, unnest($2::uuid[]), now()",
      [reader.uid, await insertAccounts(server, MAX_BLOCK_COUNT - 1)],
    );
  });

  test("accepts one of five simultaneous blocks", async () => {
    const uids = await insertAccounts(server, 5);

    const responses = await Promise.all(uids.map((uid) => reader.blockMember({ uid })));

    expect(countBy(responses, ({ status, body }) => body?.error.code ?? status)).toEqual({
      204: 1,
      too_many_blocks: 4,
    });
  });

  test("accepts the last block a second time", async () => {
    await reader.blockMember(author);

    expect((await reader.blockMember(author)).status).toBe(204);
  });
});
