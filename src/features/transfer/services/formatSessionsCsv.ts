import type { PracticeSession } from "@hapjang/contracts/sessions";
import type { TFunction } from "i18next";
import Papa from "papaparse";

import { compareSessions } from "../../../core/records/compareSessions";
import { getLocalDate, getLocalTime } from "../../../core/time/offsetDateTimes";
import type { PracticeRecords } from "../../../models/records";

const COLUMNS = [
  "date",
  "startTime",
  "timeZone",
  "practice",
  "bowCount",
  "target",
  "durationSec",
  "plannedMin",
  "isEdited",
  "id",
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number>>;

function buildRow(session: PracticeSession, t: TFunction): Row {
  const commonCells = {
    date: getLocalDate(session.startedAt),
    startTime: getLocalTime(session.startedAt),
    // A spreadsheet would evaluate a bare "+09:00" as a formula.
    timeZone: `UTC${session.startedAt.slice(19).replace("Z", "+00:00")}`,
    practice: t(`transfer.csv.kinds.${session.kind}`),
    id: session.id,
  };
  if (session.kind === "meditation") {
    return { ...commonCells, durationSec: session.actualSec, plannedMin: session.plannedMin };
  }
  return {
    ...commonCells,
    bowCount: session.count,
    target: session.target,
    durationSec: session.durationSec,
    isEdited: t(session.source === "edited" ? "transfer.csv.yes" : "transfer.csv.no"),
  };
}

/** Formats one row for each session, oldest first, under a header in the language of `t`. */
export function formatSessionsCsv(records: PracticeRecords, t: TFunction): string {
  const header = COLUMNS.map((column) => t(`transfer.csv.columns.${column}`));
  const rows = [...records.bowSessions, ...records.meditationSessions]
    .sort(compareSessions)
    .map((session) => buildRow(session, t))
    .map((row) => COLUMNS.map((column) => row[column]));
  // Without the byte-order mark, Excel decodes the file in the system's legacy code page.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: true });
}
