import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { badgesAtom } from "../../../atoms/badgeAtoms";
import { BadgeIcon } from "../../../components/BadgeIcon";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { SectionHeading } from "../../../components/SectionHeading";

export function EarnedBadges({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const badges = useAtomValue(badgesAtom).filter((badge) => badge.sessionId === sessionId);
  if (badges.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading>{t("history.detail.badgeEarned")}</SectionHeading>
      <ListCard>
        {badges.map(({ key }) => (
          <ListRow
            key={key}
            leading={<BadgeIcon badgeKey={key} size={48} />}
            title={t(`badges.names.${key}`)}
            description={t(`badges.rules.${key}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
