import type { LocalDate } from "@hapjang/contracts/primitives";

import type { Database } from "../database/pool";

export async function incrementPhoneCount(database: Database, date: LocalDate): Promise<void> {
  await database.query(
    `INSERT INTO usage_days (date, phone_count) VALUES ($1, 1)
     ON CONFLICT (date) DO UPDATE SET phone_count = usage_days.phone_count + 1`,
    [date],
  );
}
