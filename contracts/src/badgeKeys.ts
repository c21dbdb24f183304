import { z } from "zod";

export const BADGE_KEYS_BY_CATEGORY = {
  milestone: [
    "first-bow",
    "daily-21",
    "daily-54",
    "first-108",
    "total-1080",
    "total-3000",
    "total-10000",
    "session-1080",
  ],
  target: ["target-reached", "target-days-7"],
  streak: ["streak-21", "streak-100"],
  dawn: ["dawn"],
  seasonal: [
    "lunar-new-year",
    "first-full-moon",
    "renunciation-day",
    "parinirvana-day",
    "buddhas-birthday",
    "ullambana",
    "chuseok",
    "bodhi-day",
    "ipchun",
    "winter-solstice",
    "new-year",
  ],
  meditation: [
    "first-meditation",
    "meditation-daily-15",
    "meditation-streak-7",
    "meditation-streak-21",
    "meditation-session-60",
    "meditation-total-1080",
  ],
} as const;
export type BadgeCategory = keyof typeof BADGE_KEYS_BY_CATEGORY;

export const BADGE_KEYS = Object.values(BADGE_KEYS_BY_CATEGORY).flat();

export const badgeKeySchema = z.enum(BADGE_KEYS);
export type BadgeKey = z.infer<typeof badgeKeySchema>;
