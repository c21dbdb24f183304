import type { Group } from "@hapjang/contracts/api/groups";
import { useTranslation } from "react-i18next";

import { IconText } from "./IconText";

export function GroupTerms({ group }: { group: Group }) {
  const { t } = useTranslation();
  const amount = group.amountPerMember;
  return (
    <>
      <IconText icon="check-circle-outline">
        {t(`groups.terms.standard.${group.standard}`, { amount })}
      </IconText>
      <IconText icon="bullseye-arrow">
        {t(`groups.terms.target.${group.unit}`, { amount })}
      </IconText>
      <IconText icon="calendar-check-outline">{t("groups.terms.streak")}</IconText>
      <IconText icon="account-group-outline">{t("groups.terms.togetherDay")}</IconText>
    </>
  );
}
