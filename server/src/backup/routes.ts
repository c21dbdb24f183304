import {
  deleteBackupEndpoint,
  deleteBackupSessionEndpoint,
  getBackupSummaryEndpoint,
  listBackupSessionsEndpoint,
  MAX_BACKUP_ROW_COUNT,
  RESTORE_PAGE_SIZE,
  uploadSessionsEndpoint,
} from "@hapjang/contracts/api/backup";

import { getAccount, lockAccount } from "../account/queries";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { HttpError } from "../http/HttpError";
import { defineRoute, type Route } from "../http/route";
import {
  deleteBackup,
  deleteBackupRow,
  getBackupRowCount,
  listBackupRows,
  upsertBackupRows,
} from "./queries";

export function createBackupRoutes({ pool }: ServerContext): Route[] {
  return [
    defineRoute(getBackupSummaryEndpoint, async ({ session }) => ({
      sessionCount: await getBackupRowCount(pool, session.uid),
    })),

    defineRoute(uploadSessionsEndpoint, ({ session, body }) =>
      runTransaction(pool, async (client) => {
        const account = await lockAccount(client, session.uid);
        if (!account.backupOn) {
          throw new HttpError("backup_off", "Backup is turned off for this account");
        }
        await upsertBackupRows(client, session.uid, body.sessions);
        const rowCount = await getBackupRowCount(client, session.uid);
        if (rowCount > MAX_BACKUP_ROW_COUNT) {
          throw new HttpError(
            "backup_full",
            `A backup holds at most ${MAX_BACKUP_ROW_COUNT} rows, and body.sessions would make ${rowCount}`,
          );
        }
      }),
    ),

    defineRoute(listBackupSessionsEndpoint, async ({ session, query }) => {
      const page = { afterId: query.cursor, limit: RESTORE_PAGE_SIZE };
      const sessions = await runTransaction(pool, (client) =>
        listBackupRows(client, session.uid, page),
      );
      return { sessions, nextCursor: sessions[RESTORE_PAGE_SIZE - 1]?.id ?? null };
    }),

    defineRoute(deleteBackupSessionEndpoint, ({ session, params }) =>
      runTransaction(pool, async (client) => {
        await lockAccount(client, session.uid);
        await deleteBackupRow(client, session.uid, params.id);
      }),
    ),

    defineRoute(deleteBackupEndpoint, ({ session }) =>
      runTransaction(pool, async (client) => {
        await deleteBackup(client, session.uid);
        return getAccount(client, session.uid);
      }),
    ),
  ];
}
