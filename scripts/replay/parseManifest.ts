import { wristSchema } from "@hapjang/contracts/calibration";
import {
  findNodeAtLocation,
  getNodeValue,
  type ParseError,
  parseTree,
  printParseErrorCode,
} from "jsonc-parser";
import { z } from "zod";

import { InputError } from "./inputFile";

const manifestSchema = z.array(
  z.object({
    traceFile: z.string().min(1),
    wrist: wristSchema,
    crownSide: z.enum(["left", "right"]),
    calibrationFile: z.string().nullish(),
  }),
);
export type ManifestEntry = z.infer<typeof manifestSchema>[number];

/** `filePath` appears only in errors. */
export function parseManifest(text: string, filePath: string): ManifestEntry[] {
  const formatLocation = (offset = 0) => `${filePath}:${text.slice(0, offset).split("\n").length}`;

  const syntaxErrors: ParseError[] = [];
  const root = parseTree(text, syntaxErrors, { allowTrailingComma: true });
  const [syntaxError] = syntaxErrors;
  if (syntaxError !== undefined) {
    throw new InputError(
      formatLocation(syntaxError.offset),
      `invalid JSON (${printParseErrorCode(syntaxError.error)})`,
    );
  }

  const result = manifestSchema.safeParse(root && getNodeValue(root));
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const issuePath = issue?.path.filter((key) => typeof key !== "symbol") ?? [];
  // A missing field has no node of its own, so its entry gives the line.
  const node =
    root &&
    (findNodeAtLocation(root, issuePath) ?? findNodeAtLocation(root, issuePath.slice(0, 1)));
  throw new InputError(
    formatLocation(node?.offset),
    `${issuePath[1] ?? "manifest"}: ${issue?.message}`,
  );
}
