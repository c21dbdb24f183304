import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { AppDialog } from "../../../components/AppDialog";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { SecondaryText } from "../../../components/SecondaryText";
import {
  type ImportProblem,
  type ImportResult,
  MAX_FILE_SIZE_MB,
} from "../services/createDataTransfer";
import { IMPORT_CATEGORIES } from "../services/importData";
import { ImportSummaryRow } from "./ImportSummaryRow";

function describeProblem(problem: ImportProblem, t: TFunction): string {
  switch (problem.code) {
    case "tooLarge":
      return t("transfer.problems.tooLarge", { maxSizeMb: MAX_FILE_SIZE_MB });
    case "invalidSection":
      return t("transfer.problems.invalidSection", {
        section: t(`transfer.sections.${problem.section}`),
      });
    case "invalidItem":
      return t("transfer.problems.invalidItem", {
        section: t(`transfer.sections.${problem.section}`),
        itemNumber: problem.itemNumber,
      });
    default:
      return t(`transfer.problems.${problem.code}`);
  }
}

interface ImportResultDialogProps {
  result: ImportResult;
  onRetry(): void;
  onDismiss(): void;
}

export function ImportResultDialog({ result, onRetry, onDismiss }: ImportResultDialogProps) {
  const { t } = useTranslation();

  if ("problem" in result) {
    const isPartial = result.problem.code === "writeFailed";
    return (
      <ConfirmDialog
        title={t(isPartial ? "transfer.unfinishedTitle" : "transfer.refusedTitle")}
        message={describeProblem(result.problem, t)}
        confirmLabel={t("transfer.chooseAgain")}
        cancelLabel={t("common.close")}
        onConfirm={onRetry}
        onDismiss={onDismiss}
      />
    );
  }

  const hasAdded = Object.values(result.summary).some(({ addedCount }) => addedCount > 0);
  return (
    <AppDialog
      title={t(hasAdded ? "transfer.summary.title" : "transfer.summary.unchangedTitle")}
      actions={<AppButton onPress={onDismiss}>{t("common.done")}</AppButton>}
      onDismiss={onDismiss}
    >
      {!hasAdded && (
        <SecondaryText variant="bodyLarge">{t("transfer.summary.unchanged")}</SecondaryText>
      )}
      {IMPORT_CATEGORIES.map((category) => (
        <ImportSummaryRow key={category} category={category} counts={result.summary[category]} />
      ))}
    </AppDialog>
  );
}
