import { randomUUID } from "node:crypto";

import { signInProviderSchema } from "@hapjang/contracts/api/account";
import type { BackupRow } from "@hapjang/contracts/api/backup";
import { formatISO } from "date-fns/formatISO";
import { subDays } from "date-fns/subDays";
import { range } from "es-toolkit";

import {
  findAccountByIdentity,
  updateAccount,
  upsertAccount,
} from "../../server/src/account/queries";
import { upsertBackupRows } from "../../server/src/backup/queries";
import { runTransaction } from "../../server/src/database/transaction";
import { type SeedContext, seedGroups } from "./groups/seedGroups";
import type { TestSubject } from "./testLogins";

const RETURNING_SUBJECT: TestSubject = "test-returning";
const BACKUP_DAY_COUNT = 35;

function buildBackupRows(now: Date): BackupRow[] {
  return range(1, BACKUP_DAY_COUNT + 1).flatMap((dayOffset) => {
    const date = formatISO(subDays(now, dayOffset), { representation: "date" });
    return [
      { id: randomUUID(), date, time: "05:10:00+09:00", duration: 1020, count: 108, target: 108 },
      { id: randomUUID(), date, time: "05:35:00+09:00", duration: 900, count: null, target: 15 },
    ];
  });
}

async function seedReturningMember({ pool, clock }: SeedContext): Promise<void> {
  const now = clock.now();
  for (const provider of signInProviderSchema.options) {
    const identity = { provider, subject: RETURNING_SUBJECT };
    if (await findAccountByIdentity(pool, identity)) {
      continue;
    }
    await runTransaction(pool, async (client) => {
      const { uid } = await upsertAccount(client, { ...identity, timeZone: "Asia/Seoul", now });
      await updateAccount(client, uid, { nickname: "Dawn Bell" });
      await upsertBackupRows(client, uid, buildBackupRows(now));
    });
  }
}

/** Adds the sample data that the database lacks. Safe to run on every start. */
export async function seedDatabase(context: SeedContext): Promise<void> {
  await seedReturningMember(context);
  await seedGroups(context);
}
