import Papa from "papaparse";

import type { MotionSample } from "../../watch/typescript/motion/sample";
import { InputError } from "./inputFile";

const COLUMN_NAMES = ["time_s", "accel_x", "accel_y", "accel_z"] as const;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** How loggers print a failed reading. The detector skips such a sample. */
const NON_FINITE_PATTERN = /^[+-]?(nan|inf|infinity)$/i;

/** Parses CSV text whose columns are found by name. `filePath` appears only in errors. */
export function parseTrace(text: string, filePath: string): MotionSample[] {
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ",";
  const [header, ...rows] = Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), { delimiter })
    .data.map((cells, rowIndex) => ({
      cells: cells.map((cell) => cell.trim()),
      location: `${filePath}:${rowIndex + 1}`,
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== ""));

  const headerNames = header?.cells.map((cell) => cell.toLowerCase()) ?? [];
  const headerLocation = header?.location ?? `${filePath}:1`;
  const countColumns = (name: string) =>
    headerNames.filter((headerName) => headerName === name).length;
  if (COLUMN_NAMES.some((name) => countColumns(name) !== 1)) {
    throw new InputError(
      headerLocation,
      `expected the header ${COLUMN_NAMES.join()}, got ${JSON.stringify(headerNames.join())}`,
    );
  }
  if (rows.length === 0) {
    throw new InputError(headerLocation, "no samples follow the header");
  }

  return rows.map(({ cells, location }) => {
    if (cells.length !== headerNames.length) {
      throw new InputError(location, `expected ${headerNames.length} values, got ${cells.length}`);
    }
    function parseCell(name: (typeof COLUMN_NAMES)[number]): number {
      const cell = cells[headerNames.indexOf(name)] ?? "";
      if (!DECIMAL_PATTERN.test(cell) && !NON_FINITE_PATTERN.test(cell)) {
        throw new InputError(
          location,
          `${name} must be a number such as -0.25, got ${JSON.stringify(cell)}`,
        );
      }
      return Number(cell);
    }
    return {
      timestampMs: Math.round(parseCell("time_s") * 1000),
      x: parseCell("accel_x"),
      y: parseCell("accel_y"),
      z: parseCell("accel_z"),
    };
  });
}
