import { listSharedBadgesEndpoint } from "@hapjang/contracts/api/badges";
import { type BadgeCategory, type BadgeKey, badgeKeySchema } from "@hapjang/contracts/badgeKeys";
import type { LocalDate, OffsetDateTime } from "@hapjang/contracts/primitives";
import { z } from "zod";

export interface Badge {
  key: BadgeKey;
  category: BadgeCategory;
  /**
   * The start of the session that earned the badge, or midnight if an overnight session earned it
   * on its second day. `null` while the badge is locked.
   */
  earnedAt: OffsetDateTime | null;
  /** `null` while locked, and for a shared badge whose session is no longer among the records. */
  sessionId: string | null;
  isShared: boolean;
  /** The highest value that the badge's metric has reached, at most `threshold`. */
  progress: number;
  threshold: number;
}

/** A badge as it stands on one date. The `progress` of a locked streak is the current streak. */
export interface BadgeForecast extends Badge {
  /** When a locked badge is due at the recent pace, or its next holiday. */
  expectedDate: LocalDate | null;
}

/** The phone's copy of the server's shared badges. */
export const sharedBadgesDefinition = {
  key: "sharedBadges",
  schema: listSharedBadgesEndpoint.response.shape.sharedBadges,
  defaultValue: [],
};

export const revealedBadgeKeysDefinition = {
  key: "revealedBadgeKeys",
  schema: z.array(badgeKeySchema),
  defaultValue: [],
};
