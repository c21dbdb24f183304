import { BadgeIcon } from "../../../components/BadgeIcon";
import { Medal } from "../../../components/Medal";
import type { GroupSeries } from "../services/groupNames";

const MEDAL_SIZE = 56;

export function GroupMedal({ series, isLocked }: { series: GroupSeries; isLocked: boolean }) {
  if (series.badgeKey) {
    return <BadgeIcon badgeKey={series.badgeKey} size={MEDAL_SIZE} isLocked={isLocked} />;
  }
  return series.kind === "silent" ? (
    <Medal category="streak" face={{ icon: "weather-night" }} size={MEDAL_SIZE} />
  ) : (
    <Medal category="meditation" face={{ icon: "spa" }} size={MEDAL_SIZE} />
  );
}
