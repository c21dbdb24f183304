import {
  idSchema,
  type LocalDate,
  localDateSchema,
  offsetDateTimeSchema,
} from "@hapjang/contracts/primitives";
import {
  type BowSession,
  bowSessionSchema,
  type MeditationSession,
  meditationSessionSchema,
} from "@hapjang/contracts/sessions";
import { z } from "zod";

/** The session repository orders both lists by local start time, oldest first. */
export interface PracticeRecords {
  bowSessions: BowSession[];
  meditationSessions: MeditationSession[];
}

export interface DayStat {
  date: LocalDate;
  bowCount: number;
  /** The smallest target among the day's bow sessions, or `null` without one. */
  minTarget: number | null;
  /** The largest of those targets. */
  maxTarget: number | null;
  targetMet: boolean;
  meditationSec: number;
  /** `meditationSec` in whole minutes, rounded down. */
  meditationMin: number;
}

/** Measurements of a bow session that never leave the user's devices. */
export const sessionMetricsSchema = z.object({
  hrSamples: z.array(z.object({ elapsedSec: z.int().min(0), bpm: z.int().positive() })),
  bowsPerMinute: z.array(z.int().min(0)),
});
export type SessionMetrics = z.infer<typeof sessionMetricsSchema>;

export const SYNC_TARGETS = ["health", "backup", "progress"] as const;
export type SyncTarget = (typeof SYNC_TARGETS)[number];

/** Replaces a deleted session, so that no redelivery, restore or import brings it back. */
const tombstoneSchema = z.object({
  kind: z.literal("tombstone"),
  id: idSchema,
  startedAt: offsetDateTimeSchema,
  deletedKind: z.enum(["bow", "meditation"]),
  /** The dates whose totals the deletion changed. */
  dates: z.array(localDateSchema),
});

export const sessionEntrySchema = z.object({
  session: z.discriminatedUnion("kind", [
    bowSessionSchema,
    meditationSessionSchema,
    tombstoneSchema,
  ]),
  /** The targets that have not yet received this version of `session`. */
  pendingTargets: z.array(z.enum(SYNC_TARGETS)),
  /** When the backup last accepted `session` from this phone. */
  syncedAt: offsetDateTimeSchema.optional(),
  /** Marks an imported edit that the exporting phone had backed up, so the backup is no older. */
  isEditBackedUp: z.literal(true).optional(),
});
export type SessionEntry = z.infer<typeof sessionEntrySchema>;
