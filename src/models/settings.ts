import { z } from "zod";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const LANGUAGES = ["en", "ko"] as const;
export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];

/** Every field has a default, so settings stored before a field existed still open. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).default("system"),
  language: z.enum(LANGUAGE_PREFERENCES).default("system"),
  isStreakVisible: z.boolean().default(true),
  isDigestEnabled: z.boolean().default(true),
  isReminderEnabled: z.boolean().default(false),
  reminderTime: z.iso.time({ precision: -1 }).default("06:00"),
  hasCompletedOnboarding: z.boolean().default(false),
  /** How many quarantined items the user has been told about. */
  acknowledgedQuarantineCount: z.int().min(0).default(0),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsDefinition = {
  key: "settings",
  schema: settingsSchema,
  defaultValue: settingsSchema.parse({}),
};
