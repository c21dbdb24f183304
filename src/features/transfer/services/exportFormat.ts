import { cueRuleSchema } from "@hapjang/contracts/cueRules";
import { idSchema } from "@hapjang/contracts/primitives";
import { bowSessionSchema, meditationSessionSchema } from "@hapjang/contracts/sessions";
import { z } from "zod";

import type { PersonalVerseStore } from "../../../core/records/personalVerseStore";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { StoredValue } from "../../../core/storage/storedValue";
import { personalVerseSchema } from "../../../models/personalVerse";
import { practiceGoalSchema } from "../../../models/practiceGoal";
import { type Settings, settingsSchema } from "../../../models/settings";
import { soundMixSchema } from "../../../models/soundMix";

export const EXPORT_FORMAT = "hapjang-export";
export const EXPORT_VERSION = 1;

const exportedBowSessionSchema = bowSessionSchema
  .omit({ calibrationId: true })
  .extend({ isEditBackedUp: z.boolean().optional() });

/** An allowlist: parsing strips every other field, on export and on import. */
export const exportDataSchema = z.object({
  bowSessions: z.array(exportedBowSessionSchema),
  meditationSessions: z.array(meditationSessionSchema),
  personalVerses: z.array(personalVerseSchema),
  practiceGoals: z.array(practiceGoalSchema),
  settings: settingsSchema.pick({
    theme: true,
    language: true,
    isStreakVisible: true,
    isDigestEnabled: true,
    isReminderEnabled: true,
    reminderTime: true,
  }),
  cueRules: z.array(cueRuleSchema),
  soundMixes: z.object({ selectedId: idSchema, editedMixes: z.array(soundMixSchema) }),
});
export type ExportData = z.infer<typeof exportDataSchema>;

/** The stores that an export reads and an import writes. */
export interface TransferStores {
  sessionRepository: SessionRepository;
  personalVerseStore: PersonalVerseStore;
  practiceGoalStore: StoredValue<ExportData["practiceGoals"]>;
  settingsStore: StoredValue<Settings>;
  cueRuleStore: StoredValue<ExportData["cueRules"]>;
  mixStore: StoredValue<ExportData["soundMixes"]>;
}
