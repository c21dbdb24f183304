import type { BadgeCategory, BadgeKey } from "@hapjang/contracts/badgeKeys";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DawnMessageCard } from "../../../components/DawnMessageCard";
import { Screen } from "../../../components/Screen";
import { badgeForecastsAtom, nextBadgeAtom } from "../atoms";
import { BadgeDetailSheet } from "../components/BadgeDetailSheet";
import { BadgeSection } from "../components/BadgeSection";
import { NextUpCard } from "../components/NextUpCard";

const SECTIONS = ["milestones", "consistency", "meditation", "seasons"] as const;

const SECTION_BY_CATEGORY: Record<BadgeCategory, (typeof SECTIONS)[number]> = {
  milestone: "milestones",
  target: "consistency",
  streak: "consistency",
  dawn: "seasons",
  seasonal: "seasons",
  meditation: "meditation",
};

export function BadgesScreen() {
  const { t } = useTranslation();
  const badges = useAtomValue(badgeForecastsAtom);
  const nextBadge = useAtomValue(nextBadgeAtom);
  const [selectedKey, setSelectedKey] = useState<BadgeKey | null>(null);
  const selectedBadge = badges.find((badge) => badge.key === selectedKey);

  return (
    <Screen title={t("common.tabs.Badges")}>
      {nextBadge && <NextUpCard badge={nextBadge} onPress={() => setSelectedKey(nextBadge.key)} />}
      {badges.every((badge) => badge.earnedAt) && (
        <DawnMessageCard
          title={t("badges.allEarnedTitle")}
          message={t("badges.allEarnedMessage")}
        />
      )}
      {SECTIONS.map((section) => (
        <BadgeSection
          key={section}
          title={t(`badges.sections.${section}`)}
          badges={badges.filter((badge) => SECTION_BY_CATEGORY[badge.category] === section)}
          onSelect={setSelectedKey}
        />
      ))}
      {selectedBadge && (
        <BadgeDetailSheet badge={selectedBadge} onDismiss={() => setSelectedKey(null)} />
      )}
    </Screen>
  );
}
