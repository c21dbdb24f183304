import type { z } from "zod";

import { HttpError } from "./HttpError";

const MAX_REPORTED_ISSUE_COUNT = 3;

function containsNul(value: unknown): boolean {
  if (typeof value === "string") {
    return value.includes("\0");
  }
  return typeof value === "object" && value !== null && Object.values(value).some(containsNul);
}

/** Validates one part of a request, or throws a 400 that names the invalid fields. */
export function parseInput<Output>(
  partName: "params" | "query" | "body",
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const descriptions = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map((issue) => `${[partName, ...issue.path].join(".")}: ${issue.message}`);
    throw new HttpError("invalid_request", descriptions.join("; "));
  }
  // PostgreSQL cannot store NUL in text.
  if (containsNul(result.data)) {
    throw new HttpError("invalid_request", `${partName}: must not contain a NUL character`);
  }
  return result.data;
}
