import type { EventEmitter } from "node:events";

import type { Pool } from "pg";
import type { Logger } from "pino";

import type { IdentityProviders } from "./auth/identityProviders";

export interface Clock {
  now(): Date;
}

/** Emitted after the change is committed, on the instance that handled the request. */
export interface AccountEventMap {
  signedOut: [{ sessionId: string }];
  accountDeleted: [{ uid: string; groupIds: string[] }];
}

/** The dependencies that every resource receives. */
export interface ServerContext {
  pool: Pool;
  identityProviders: IdentityProviders;
  clock: Clock;
  logger: Logger;
  accountEvents: EventEmitter<AccountEventMap>;
}
