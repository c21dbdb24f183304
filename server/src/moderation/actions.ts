import { lockAccount } from "../account/queries";
import type { Database } from "../database/pool";
import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { deleteMemberships, listGroupIds } from "../groups/membershipQueries";
import { publishRemoval, publishTotals } from "../realtime/publishEvents";
import { closeReports, listOpenReports, type ReportDetail } from "./queries";

interface Action {
  description: string;
  apply(client: Database, report: ReportDetail, now: Date): Promise<void>;
  /** Whether the action on `report` also settles `openReport`, which is on the same account. */
  closesReport(openReport: ReportDetail, report: ReportDetail): boolean;
}

export type ActionName = "hide-note" | "reset-nickname" | "suspend" | "reinstate" | "dismiss";

export const ACTIONS: Record<ActionName, Action> = {
  "hide-note": {
    description: "Hide the reported note from everyone",
    async apply(client, { id, noteId }) {
      if (!noteId) {
        throw new Error(`Report ${id} is about a nickname and has no note to hide`);
      }
      await client.query("UPDATE notes SET is_hidden = true WHERE id = $1", [noteId]);
    },
    closesReport: (openReport, report) => openReport.noteId === report.noteId,
  },
  "reset-nickname": {
    description: "Clear the nickname; the member needs a new one to post",
    async apply(client, { targetUid }) {
      await client.query("UPDATE accounts SET nickname = NULL WHERE uid = $1", [targetUid]);
    },
    closesReport: (openReport) => openReport.noteId === null,
  },
  suspend: {
    description: "Remove the account from its groups and refuse its joins",
    async apply(client, { targetUid }, now) {
      await client.query("UPDATE accounts SET suspended_at = $2 WHERE uid = $1", [targetUid, now]);
      await client.query("UPDATE notes SET is_hidden = true WHERE uid = $1", [targetUid]);
      await deleteMemberships(client, targetUid, await listGroupIds(client, targetUid));
    },
    closesReport: () => true,
  },
  reinstate: {
    description: "End the account's suspension",
    async apply(client, { targetUid }) {
      await client.query("UPDATE accounts SET suspended_at = NULL WHERE uid = $1", [targetUid]);
    },
    closesReport: () => false,
  },
  dismiss: {
    description: "Close the report and change nothing",
    async apply(_client, { id, resolution }) {
      if (resolution) {
        throw new Error(`Report ${id} was already closed by ${resolution}`);
      }
    },
    closesReport: (openReport, report) => openReport.id === report.id,
  },
};

/** Applies the action, updates the members' screens, and returns the ids of the closed reports. */
export async function applyAction(
  context: GroupContext,
  actionName: ActionName,
  report: ReportDetail,
): Promise<number[]> {
  const action = ACTIONS[actionName];
  const { targetUid } = report;
  const now = context.clock.now();

  const outcome = await runTransaction(context.pool, async (client) => {
    await lockAccount(client, targetUid);
    const groupIds = await listGroupIds(client, targetUid);
    await action.apply(client, report, now);
    const closedReportIds = (await listOpenReports(client))
      .filter((openReport) => openReport.targetUid === targetUid)
      .filter((openReport) => action.closesReport(openReport, report))
      .map(({ id }) => id);
    await closeReports(client, closedReportIds, actionName, now);
    return { groupIds, closedReportIds };
  });

  if (actionName === "suspend") {
    await publishRemoval(context, targetUid, outcome.groupIds);
  } else {
    await publishTotals(context, outcome.groupIds);
  }
  return outcome.closedReportIds;
}
