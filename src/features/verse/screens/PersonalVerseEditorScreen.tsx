import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { personalVerseStoreAtom } from "../../../atoms/personalVerseAtoms";
import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { AppButton } from "../../../components/AppButton";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Screen } from "../../../components/Screen";
import { useTrySave } from "../../../hooks/useTrySave";
import { personalVerseSchema } from "../../../models/personalVerse";
import type { ScreenProps } from "../../../models/routes";
import { DeleteVerseButton } from "../components/DeleteVerseButton";
import { VerseTextField } from "../components/VerseTextField";
import { useDateLabel } from "../hooks/useDateLabel";

export function PersonalVerseEditorScreen({
  navigation,
  route,
}: ScreenProps<"PersonalVerseEditor">) {
  const { date } = route.params;
  const { t } = useTranslation();
  const trySave = useTrySave();
  const showSnackbar = useSetAtom(snackbarAtom);
  const verseStore = useAtomValue(personalVerseStoreAtom);
  const dateLabel = useDateLabel(date, "weekdayMonthDay");
  // Read once, so that the title and buttons do not change while the screen closes.
  const [initialText] = useState(() => verseStore.getState().get(date));
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(personalVerseSchema),
    mode: "onChange",
    defaultValues: { date, text: initialText ?? "" },
  });
  const isNew = initialText === undefined;

  const submitForm = handleSubmit(async (verse) => {
    setIsFinished(await trySave(verseStore.saveVerse(verse)));
  });

  async function deleteVerse() {
    if (await trySave(verseStore.deleteVerse(date))) {
      setIsFinished(true);
      showSnackbar({ message: t("verse.delete.done") });
    }
  }

  // An effect, because the guard must render as released before the screen can close.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen title={t(isNew ? "verse.personal.write" : "verse.personal.edit")}>
      <Text variant="titleMedium">{dateLabel}</Text>
      <VerseTextField control={control} />
      <AppButton mode="contained" disabled={formState.isSubmitting} onPress={submitForm}>
        {t("common.save")}
      </AppButton>
      {!isNew && <DeleteVerseButton onDelete={deleteVerse} />}
      <NoticeBanner icon="lock-outline" tone="neutral" message={t("verse.editor.privacy")} />
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty && !isFinished} />
    </Screen>
  );
}
