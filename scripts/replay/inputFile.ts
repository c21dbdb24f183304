import { readFileSync } from "node:fs";

/** An input that cannot be replayed. `location` is `path` or `path:line`. */
export class InputError extends Error {
  constructor(location: string, reason: string) {
    super(`${location}: ${reason}`);
  }
}

/** Reads UTF-8 text, with or without a byte order mark. */
export function readInputFile(filePath: string): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(filePath));
  } catch (error) {
    throw new InputError(filePath, (error as Error).message);
  }
}
