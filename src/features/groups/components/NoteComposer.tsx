import { MAX_NOTE_LENGTH, noteTextSchema } from "@hapjang/contracts/api/notes";
import { countCharacters } from "@hapjang/contracts/text";
import { normalizeUserText } from "@hapjang/contracts/userText";
import { useAtomValue } from "jotai";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";

import { AppIconButton } from "../../../components/AppIconButton";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { FieldError } from "../../../components/FieldError";
import { SecondaryText } from "../../../components/SecondaryText";
import { fonts } from "../../../theme/fonts";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { groupActionsAtom } from "../atoms";
import { useGroupMutation } from "../hooks/useGroupMutation";

/** Two lines of text. */
const MIN_INPUT_HEIGHT = 72;

interface NoteComposerProps {
  groupId: string;
  hasPostedToday: boolean;
  isOffline: boolean;
}

export function NoteComposer({ groupId, hasPostedToday, isOffline }: NoteComposerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { postNote } = useAtomValue(groupActionsAtom);
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { text: "" },
    mode: "onChange",
  });
  const { field, fieldState } = useController({
    control,
    name: "text",
    rules: { validate: validateText },
  });
  const postMutation = useGroupMutation(
    async (text: string) => {
      await postNote(groupId, text);
      Keyboard.dismiss();
      reset();
    },
    (message) => setError("text", { message }),
  );

  function validateText(text: string) {
    const length = countNoteCharacters(text);
    if (length > MAX_NOTE_LENGTH) {
      return t("groups.notes.tooLong", { max: MAX_NOTE_LENGTH });
    }
    return (
      length === 0 || noteTextSchema.safeParse(text).success || t("groups.notes.invalidCharacter")
    );
  }

  const characterCount = countNoteCharacters(field.value);
  const isEditable = !hasPostedToday && !postMutation.isPending;
  const canPost =
    isEditable && !isOffline && characterCount > 0 && characterCount <= MAX_NOTE_LENGTH;

  return (
    <View style={styles.composer}>
      <View style={styles.row}>
        <TextInput
          multiline
          // The field grows with its text, and the screen does the scrolling.
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          aria-label={t("groups.notes.label")}
          aria-disabled={hasPostedToday}
          editable={isEditable}
          placeholder={t(hasPostedToday ? "groups.notes.posted" : "groups.notes.placeholder")}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          value={field.value}
          onChangeText={field.onChange}
          style={[
            styles.input,
            { color: colors.onSurface, backgroundColor: colors.surfaceVariant },
          ]}
        />
        {!hasPostedToday && (
          <View style={styles.actions}>
            <AppIconButton
              icon="send"
              mode="contained-tonal"
              size={20}
              iconColor={colors.primary}
              containerColor={colors.primaryContainer}
              accessibilityLabel={t("groups.notes.post")}
              disabled={!canPost}
              loading={postMutation.isPending}
              onPress={handleSubmit(({ text }) => postMutation.mutate(text))}
            />
            <SecondaryText>
              {characterCount}/{MAX_NOTE_LENGTH}
            </SecondaryText>
          </View>
        )}
      </View>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
      {isOffline && !hasPostedToday && <SecondaryText>{t("groups.notes.offline")}</SecondaryText>}
      {!hasPostedToday && <DiscardChangesGuard hasUnsavedChanges={characterCount > 0} />}
    </View>
  );
}

function countNoteCharacters(text: string): number {
  return countCharacters(normalizeUserText(text));
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs, padding: spacing.md },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    ...fonts.bodyLarge,
    flex: 1,
    minHeight: MIN_INPUT_HEIGHT,
    borderRadius: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    textAlignVertical: "top",
  },
  actions: { alignItems: "center", gap: spacing.xxs },
});
