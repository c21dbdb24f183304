import { MAX_INACTIVE_DAY_COUNT } from "@hapjang/contracts/api/groups";
import { useTranslation } from "react-i18next";

import { CommunityRuleList } from "../../../components/CommunityRuleList";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { Screen } from "../../../components/Screen";
import { Footnote } from "../components/Footnote";
import { IntroCard } from "../components/IntroCard";

export function CommunityRulesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.rules.title")}>
      <IntroCard icon="account-group-outline" message={t("settings.rules.intro")} />
      <OutlinedCard>
        <CommunityRuleList />
      </OutlinedCard>
      <Footnote>{t("settings.rules.inactivity", { dayCount: MAX_INACTIVE_DAY_COUNT })}</Footnote>
    </Screen>
  );
}
