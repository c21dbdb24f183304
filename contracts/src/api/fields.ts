import { z } from "zod";

import { localDateSchema } from "../primitives";

const MIN_DATE = "1900-01-01";

/** A calendar date that PostgreSQL can store: ISO 8601 has a year 0, and PostgreSQL has none. */
export const storableDateSchema = localDateSchema.refine(
  (date) => date >= MIN_DATE,
  `must be ${MIN_DATE} or later`,
);

function isKnownTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  // Newer engines accept "+09:00" too, which PostgreSQL reads with the opposite sign.
  .regex(/^[A-Za-z]/, "must be a name, not an offset")
  .refine(isKnownTimeZone, "must be an IANA time zone name");
