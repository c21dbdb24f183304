import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
import { memo } from "react";

import { getBadgeCategory } from "../core/badges/badgeRules";
import { Medal } from "./Medal";
import type { MedalFaceContent } from "./MedalFace";

const LANTERN_PATH =
  "M11.3 0h1.4v2H15.5v1.8h-7V2h2.8ZM8.5 17.2h7V19h-2.7l1 5h-3.6l1-5H8.5ZM11 4.7h2c2.4 3 2.4 8.6 0 11.6h-2c-2.4-3-2.4-8.6 0-11.6ZM7.6 4.7h1.9c-2 3.2-2 8.4 0 11.6H7.6C1.4 14 1.4 7 7.6 4.7ZM16.4 4.7h-1.9c2 3.2 2 8.4 0 11.6h1.9C22.6 14 22.6 7 16.4 4.7Z";
const BODHI_LEAF_PATH =
  "M12 0c.6 7 9 7.5 9 14.5 0 5-5 7-8.3 4.9V24h-1.4v-4.6C8 21.5 3 19.5 3 14.5 3 7.5 11.4 7 12 0ZM12 6.5l-.45 5.2L8 9.8l3.5 3.4v2.9L6 13.6l6 4.4 6-4.4-5.5 2.5v-2.9L16 9.8l-3.55 1.9Z";
const FULL_MOON_PATH =
  "M3.5 14A9.3 9.3 0 1 1 14.7 20a2.3 2.3 0 0 0-2.2-1.7h-2.2A2.3 2.3 0 0 0 9 14ZM1 15.3h8a1 1 0 0 1 0 2H1a1 1 0 0 1 0-2ZM5 19.6h7.5a1 1 0 0 1 0 2H5a1 1 0 0 1 0-2Z";
const TEMPLE_BELL_PATH =
  "M9.6 4.1a2.6 2.6 0 1 1 4.8 0C18.5 4.8 19 9 19 17H5C5 9 5.5 4.8 9.6 4.1ZM12 1.9a1.1 1.1 0 1 0 .01 0ZM12 9.5a2.6 2.6 0 1 0 .01 0ZM12 10.8a1.3 1.3 0 1 0 .01 0ZM5 18.2h14l1 3.8H4Z";

const FACES: Record<BadgeKey, MedalFaceContent> = {
  "first-bow": { number: 1 },
  "daily-21": { number: 21 },
  "daily-54": { number: 54 },
  "first-108": { number: 108 },
  "total-1080": { number: 1080 },
  "total-3000": { number: 3000 },
  "total-10000": { number: 10_000 },
  "session-1080": { icon: "image-filter-hdr" },
  "target-reached": { icon: "bullseye-arrow" },
  "target-days-7": { number: 7 },
  "streak-21": { number: 21 },
  "streak-100": { number: 100 },
  dawn: { icon: "weather-sunset-up" },
  "lunar-new-year": { icon: "kite" },
  "first-full-moon": { path: FULL_MOON_PATH },
  "renunciation-day": { icon: "horse-variant" },
  "parinirvana-day": { icon: "candle" },
  "buddhas-birthday": { path: LANTERN_PATH },
  ullambana: { icon: "spa" },
  chuseok: { icon: "barley" },
  "bodhi-day": { path: BODHI_LEAF_PATH },
  ipchun: { icon: "sprout" },
  "winter-solstice": { icon: "snowflake" },
  "new-year": { path: TEMPLE_BELL_PATH },
  "first-meditation": { icon: "meditation" },
  "meditation-daily-15": { number: 15 },
  "meditation-streak-7": { number: 7 },
  "meditation-streak-21": { number: 21 },
  "meditation-session-60": { icon: "timer-sand-complete" },
  "meditation-total-1080": { number: 1080 },
};

interface BadgeIconProps {
  badgeKey: BadgeKey;
  size: number;
  isLocked?: boolean;
}

function BadgeMedal({ badgeKey, size, isLocked }: BadgeIconProps) {
  return (
    <Medal
      category={getBadgeCategory(badgeKey)}
      face={FACES[badgeKey]}
      size={size}
      isLocked={isLocked}
    />
  );
}

export const BadgeIcon = memo(BadgeMedal);
