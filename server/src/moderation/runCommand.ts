import type { GroupContext } from "../groups/groupContext";
import { createSocketServer } from "../realtime/socketServer";
import { type ActionName, ACTIONS, applyAction } from "./actions";
import { formatReport } from "./formatReport";
import { getReport, listOpenReports } from "./queries";

const REPORT_ID_PATTERN = /^\d{1,9}$/;

export const USAGE = [
  "Usage: npm run moderate [-- ACTION REPORT_ID]",
  "Without arguments, lists the open reports of the database at DATABASE_URL. Actions:",
  ...Object.entries(ACTIONS).map(([name, { description }]) => `  ${name.padEnd(16)}${description}`),
].join("\n");

type ConsoleContext = Omit<GroupContext, "socketServer" | "adapterPool">;

function isActionName(name: string): name is ActionName {
  return Object.hasOwn(ACTIONS, name);
}

async function runAction(
  context: ConsoleContext,
  actionName: ActionName,
  reportId: number,
): Promise<string> {
  const report = await getReport(context.pool, reportId);
  // It accepts no connections. Its adapter passes the events to the running servers.
  const { socketServer, adapterPool } = createSocketServer(context);
  try {
    const closedIds = await applyAction(
      { ...context, socketServer, adapterPool },
      actionName,
      report,
    );
    return `Applied ${actionName} to report ${reportId}. Closed: ${closedIds.join(", ") || "none"}.`;
  } finally {
    await adapterPool.waitForListener();
    await socketServer.of("/").adapter.close();
    await adapterPool.end();
  }
}

/** Runs the console's command line and returns its output. */
export async function runCommand(context: ConsoleContext, args: string[]): Promise<string> {
  if (args.length === 0) {
    const reports = await listOpenReports(context.pool);
    return reports.length === 0
      ? "No open reports."
      : [...reports.map(formatReport), USAGE].join("\n\n");
  }
  const [actionName = "", reportId = ""] = args;
  if (args.length !== 2 || !isActionName(actionName) || !REPORT_ID_PATTERN.test(reportId)) {
    throw new Error(`Expected ACTION REPORT_ID, got ${JSON.stringify(args.join(" "))}\n\n${USAGE}`);
  }
  return runAction(context, actionName, Number(reportId));
}
