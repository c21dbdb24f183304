import type { CueRule } from "@hapjang/contracts/cueRules";
import { MAX_CUE_RULE_COUNT } from "@hapjang/contracts/limits";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { cueRulesAtom } from "../../../atoms/watchSettingsAtoms";
import { AppButton } from "../../../components/AppButton";
import { EmptyState } from "../../../components/EmptyState";
import { ListCard } from "../../../components/ListCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Screen } from "../../../components/Screen";
import { SwitchRow } from "../../../components/SwitchRow";
import { CuePreviewCard } from "../components/CuePreviewCard";
import { CueRuleDialog } from "../components/CueRuleDialog";
import { Footnote } from "../components/Footnote";
import { useCueRuleActions } from "../hooks/useCueRuleActions";

const SUGGESTED_BOW_INTERVAL = 10;

export function CueRulesScreen() {
  const { t } = useTranslation();
  const { generateId } = useAtomValue(deviceServicesAtom);
  const rules = useAtomValue(cueRulesAtom);
  const { saveRule } = useCueRuleActions();
  const [draft, setDraft] = useState<{ rule: CueRule; isNew: boolean } | null>(null);

  function startNewRule() {
    setDraft({
      rule: {
        id: generateId(),
        bowInterval: SUGGESTED_BOW_INTERVAL,
        kind: "vibrate",
        enabled: true,
      },
      isNew: true,
    });
  }

  return (
    <Screen title={t("settings.cues.title")}>
      {rules.length === 0 ? (
        <EmptyState
          icon="watch-vibrate"
          title={t("settings.cues.emptyTitle")}
          message={t("settings.cues.emptyMessage")}
          action={{ label: t("settings.cues.add"), onPress: startNewRule }}
        />
      ) : (
        <>
          <CuePreviewCard rules={rules} />
          <ListCard>
            {rules.map((rule) => (
              <SwitchRow
                key={rule.id}
                icon={rule.kind === "bell" ? "bell-outline" : "watch-vibrate"}
                tone={rule.enabled ? "bowing" : "neutral"}
                title={t("settings.cues.interval", { count: rule.bowInterval })}
                description={t(`settings.cues.kinds.${rule.kind}`)}
                value={rule.enabled}
                onValueChange={(enabled) => saveRule({ ...rule, enabled })}
                onPress={() => setDraft({ rule, isNew: false })}
              />
            ))}
          </ListCard>
          {rules.length < MAX_CUE_RULE_COUNT ? (
            <AppButton mode="contained-tonal" icon="plus" onPress={startNewRule}>
              {t("settings.cues.add")}
            </AppButton>
          ) : (
            <NoticeBanner
              icon="information-outline"
              tone="neutral"
              message={t("settings.cues.limit", { max: MAX_CUE_RULE_COUNT })}
            />
          )}
          <Footnote>{t("settings.cues.hint")}</Footnote>
        </>
      )}
      {draft && <CueRuleDialog {...draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
