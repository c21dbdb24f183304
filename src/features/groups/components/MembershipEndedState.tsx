import { MAX_INACTIVE_DAY_COUNT } from "@hapjang/contracts/api/groups";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { EmptyState } from "../../../components/EmptyState";

export function MembershipEndedState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspended = useAtomValue(accountAtom)?.isSuspended;
  const reason = isSuspended ? "suspended" : "notMember";

  return (
    <EmptyState
      icon={isSuspended ? "account-cancel-outline" : "account-group-outline"}
      title={t(`groups.${reason}.title`)}
      message={t(`groups.${reason}.message`, { dayCount: MAX_INACTIVE_DAY_COUNT })}
      action={{
        label: t("groups.notMember.action"),
        onPress: () => navigation.navigate("Tabs", { screen: "Groups" }, { pop: true }),
      }}
    />
  );
}
