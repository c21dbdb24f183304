import { z } from "zod";

import { parseValidatedJson } from "../../../core/parseValidatedJson";
import { EXPORT_FORMAT, EXPORT_VERSION, type ExportData, exportDataSchema } from "./exportFormat";

/** Why a file was refused. `itemNumber` counts from 1 within `section`. */
export type FileProblem =
  | { code: "empty" | "notUtf8" | "notExport" | "malformed" | "newerVersion" }
  | { code: "invalidSection"; section: keyof ExportData }
  | { code: "invalidItem"; section: keyof ExportData; itemNumber: number };

const headerSchema = z.looseObject({ format: z.literal(EXPORT_FORMAT), version: z.int().min(1) });

function locateFirstIssue({ issues }: z.ZodError): FileProblem {
  const [key, index] = issues[0]?.path ?? [];
  const section = exportDataSchema.keyof().parse(key);
  return typeof index === "number"
    ? { code: "invalidItem", section, itemNumber: index + 1 }
    : { code: "invalidSection", section };
}

/** Validates all of `fileText`, so that an import never starts on a partly valid file. */
export function parseExport(fileText: string): { data: ExportData } | { problem: FileProblem } {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === "") {
    return { problem: { code: "empty" } };
  }
  if (text.includes("\uFFFD")) {
    return { problem: { code: "notUtf8" } };
  }
  const file = parseValidatedJson(text, headerSchema);
  if (!file) {
    return { problem: { code: text.includes(EXPORT_FORMAT) ? "malformed" : "notExport" } };
  }
  if (file.version > EXPORT_VERSION) {
    return { problem: { code: "newerVersion" } };
  }
  const result = exportDataSchema.safeParse(file);
  return result.success ? { data: result.data } : { problem: locateFirstIssue(result.error) };
}
