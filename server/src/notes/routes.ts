import type { Account } from "@hapjang/contracts/api/account";
import { postNoteEndpoint } from "@hapjang/contracts/api/notes";

import { lockAccount } from "../account/queries";
import type { Database } from "../database/pool";
import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { getGroup } from "../groups/groupQueries";
import { createNotMemberError, listGroupIds } from "../groups/membershipQueries";
import { HttpError } from "../http/HttpError";
import { defineRoute, type Route } from "../http/route";
import { publishNote } from "../realtime/publishEvents";
import { assertTextAllowed } from "../text/wordFilter";
import { insertNote } from "./queries";

async function assertCanPost(database: Database, author: Account, groupId: string): Promise<void> {
  const group = await getGroup(database, groupId);
  const groupIds = await listGroupIds(database, author.uid);
  if (!groupIds.includes(groupId)) {
    throw createNotMemberError(groupId);
  }
  if (group.kind === "silent") {
    throw new HttpError("notes_disabled", "A silent group has no notes");
  }
  if (author.nickname === null) {
    throw new HttpError("nickname_required", "The account needs a nickname to post a note");
  }
}

export function createNoteRoutes(context: GroupContext): Route[] {
  const { pool, clock } = context;
  return [
    defineRoute(postNoteEndpoint, async ({ session: { uid }, params: { id: groupId }, body }) => {
      assertTextAllowed("text", body.text);
      const note = await runTransaction(pool, async (client) => {
        const author = await lockAccount(client, uid);
        await assertCanPost(client, author, groupId);
        const noteRow = await insertNote(client, { groupId, uid }, body.text, clock.now());
        return { ...noteRow, nickname: author.nickname };
      });
      await publishNote(context, groupId, note);
      return note;
    }),
  ];
}
