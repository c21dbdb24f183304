import type { CueRule } from "@hapjang/contracts/cueRules";
import { sortBy } from "es-toolkit/array";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { cueRuleStoreAtom } from "../../../atoms/watchSettingsAtoms";
import { useTrySave } from "../../../hooks/useTrySave";

/** Each action resolves with whether it was stored. Watch sync sends the change to the watch. */
export function useCueRuleActions() {
  const { t } = useTranslation();
  const cueRuleStore = useAtomValue(cueRuleStoreAtom);
  const setSnackbar = useSetAtom(snackbarAtom);
  const trySave = useTrySave();

  function saveRule(rule: CueRule): Promise<boolean> {
    // A later Undo could restore a duplicate of `rule`, or exceed the rule limit.
    setSnackbar(null);
    return trySave(
      cueRuleStore.update((rules) =>
        sortBy([...rules.filter(({ id }) => id !== rule.id), rule], ["bowInterval", "kind"]),
      ),
    );
  }

  async function deleteRule(rule: CueRule): Promise<boolean> {
    const isDeleted = await trySave(
      cueRuleStore.update((rules) => rules.filter(({ id }) => id !== rule.id)),
    );
    if (isDeleted) {
      setSnackbar({
        message: t("settings.cues.deleted"),
        action: { label: t("common.undo"), onPress: () => saveRule(rule) },
      });
    }
    return isDeleted;
  }

  return { saveRule, deleteRule };
}
