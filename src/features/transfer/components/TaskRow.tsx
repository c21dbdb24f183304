import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { IconName } from "../../../components/AppIcon";
import { ListRow } from "../../../components/ListRow";
import { useAppTheme } from "../../../theme/themes";
import type { Tone } from "../../../theme/tones";
import type { DataTransfer } from "../services/createDataTransfer";

type Task = keyof DataTransfer;

const APPEARANCE_BY_TASK: Record<Task, { icon: IconName; tone: Tone }> = {
  exportJson: { icon: "tray-arrow-up", tone: "primary" },
  exportCsv: { icon: "table-large", tone: "meditation" },
  importFile: { icon: "tray-arrow-down", tone: "bowing" },
};

interface TaskRowProps {
  task: Task;
  /** No task can start while one is running. */
  runningTask: Task | null;
  onRun(task: Task): void;
}

export function TaskRow({ task, runningTask, onRun }: TaskRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...APPEARANCE_BY_TASK[task]}
      title={t(`transfer.tasks.${task}.title`)}
      description={t(`transfer.tasks.${task}.description`)}
      trailing={
        runningTask === task && (
          <ActivityIndicator accessibilityLabel={t("common.loading")} color={colors.primary} />
        )
      }
      onPress={() => {
        if (runningTask === null) {
          onRun(task);
        }
      }}
    />
  );
}
