import { compact } from "es-toolkit/array";
import { useTranslation } from "react-i18next";

import type { DayMark } from "../../../components/MonthCalendarDay";
import { hasBows, hasMeditation } from "../../../core/records/streaks";
import type { DayStat } from "../../../models/records";
import { dawnColors } from "../../../theme/colors";
import { useAppTheme } from "../../../theme/themes";
import { formatDurationWithUnits } from "../services/durationText";

/** Returns a function that gives a day the mark that `CalendarLegend` explains. */
export function useDayMarks() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return function buildDayMark(dayStat: DayStat): DayMark {
    const bowColors = dayStat.targetMet
      ? { fillColor: dawnColors.gold, textColor: dawnColors.onGold }
      : { fillColor: colors.bowingContainer, outlineColor: colors.bowingFill };
    const labels = [
      hasBows(dayStat) && t("common.bowCount", { count: dayStat.bowCount }),
      dayStat.targetMet && t("history.row.targetReached"),
      hasMeditation(dayStat) &&
        t("history.row.meditation", {
          duration: formatDurationWithUnits(dayStat.meditationSec, t),
        }),
    ];
    return {
      label: compact(labels).join(", "),
      ...(hasBows(dayStat) && bowColors),
      ...(hasMeditation(dayStat) && { dotColor: colors.meditation }),
    };
  };
}
