import type { Account } from "@hapjang/contracts/api/account";

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    uid: crypto.randomUUID(),
    provider: "google",
    nickname: null,
    timeZone: "Asia/Seoul",
    backupOn: true,
    backupId: crypto.randomUUID(),
    isSuspended: false,
    createdAt: "2027-03-01T00:00:00Z",
    ...fields,
  };
}
