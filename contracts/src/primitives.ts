import { z } from "zod";

/** Lower-cased, because Foundation prints a UUID in upper case and PostgreSQL in lower case. */
export const idSchema = z.uuid().toLowerCase();

/** A calendar date with no time zone: `2027-03-10`. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** Local time in whole seconds with its UTC offset: `2027-03-10T05:00:00+09:00`. */
export const offsetDateTimeSchema = z.iso.datetime({ offset: true, precision: 0 });
export type OffsetDateTime = z.infer<typeof offsetDateTimeSchema>;
