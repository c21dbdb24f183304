import { useTranslation } from "react-i18next";

import { Screen } from "../components/Screen";
import { NextBadgeCard } from "../features/badges/components/NextBadgeCard";
import { PracticeGoalCard } from "../features/goal/components/PracticeGoalCard";
import { MeditationCard } from "../features/sound/components/MeditationCard";
import { BowSummaryCard } from "../features/today/components/BowSummaryCard";
import { QuarantineBanner } from "../features/today/components/QuarantineBanner";
import { VerseCard } from "../features/verse/components/VerseCard";
import { WatchBanner } from "../features/watch/components/WatchBanner";

export function TodayScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.Today")}>
      <QuarantineBanner />
      <WatchBanner />
      <BowSummaryCard />
      <MeditationCard />
      <PracticeGoalCard />
      <NextBadgeCard />
      <VerseCard />
    </Screen>
  );
}
