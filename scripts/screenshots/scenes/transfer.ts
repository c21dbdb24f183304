import { readFile } from "node:fs/promises";

import { buildPracticeGoal } from "../../../dev/samples/buildPracticeGoal";
import { buildBowSession } from "../../../dev/samples/buildSessions";
import type { ExportData } from "../../../src/features/transfer/services/exportFormat";
import type { Scene, SceneContext } from "../Scene";
import { openSettingsPage, pressRow } from "../steps/navigation";

function openTransfer(context: SceneContext) {
  return openSettingsPage(context, context.t("settings.rows.dataTransfer"));
}

/** Exports the phone's data, replaces the fields that `getChanges` returns, and imports the result. */
async function importChangedExport(
  context: SceneContext,
  getChanges: (data: ExportData) => object,
) {
  const { page, phone, t } = context;
  await openTransfer(context);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressRow(context, t("transfer.tasks.exportJson.title")),
  ]);
  const data = JSON.parse(await readFile(await download.path(), "utf8"));
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressRow(context, t("transfer.tasks.importFile.title")),
  ]);
  await fileChooser.setFiles({
    name: download.suggestedFilename(),
    mimeType: "application/json",
    buffer: Buffer.from(JSON.stringify({ ...data, ...getChanges(data) })),
  });
  await phone.getByLabel(t("common.loading")).waitFor({ state: "detached" });
}

export const scenes: Scene[] = [
  { name: "transfer-overview", prepare: openTransfer },
  {
    name: "transfer-imported",
    prepare: (context) =>
      importChangedExport(context, ({ bowSessions }) => ({
        bowSessions: [...bowSessions, buildBowSession(), buildBowSession()],
        personalVerses: [{ date: "2027-03-10", text: "하심" }],
        practiceGoals: [buildPracticeGoal({ dayCount: 100 })],
        settings: { isDigestEnabled: false },
      })),
  },
  { name: "transfer-unchanged", prepare: (context) => importChangedExport(context, () => ({})) },
  {
    name: "transfer-damaged",
    sample: "empty",
    prepare: (context) => importChangedExport(context, () => ({ personalVerses: [{}] })),
  },
];
