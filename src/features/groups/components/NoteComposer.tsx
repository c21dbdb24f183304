import { MAX_NOTE_LENGTH, noteTextSchema } from "@hapjang/contracts/api/notes";
import { countCharacters } from "@hapjang/contracts/text";
import { normalizeUserText } from "@hapjang/contracts/userText";
import { useAtomValue } from "jotai";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";
import { Text } from "react-native-paper";

import { AppIconButton } from "../../../components/AppIconButton";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { SecondaryText } from "../../../components/SecondaryText";
import { fonts } from "../../../theme/fonts";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { groupActionsAtom } from "../atoms";
import { useGroupMutation } from "../hooks/useGroupMutation";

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
          // Otherwise iOS does not scroll a multiline field clear of the keyboard.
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
          style={[styles.input, { color: colors.onSurface }]}
        />
        {!hasPostedToday && (
          <SecondaryText>
            {characterCount}/{MAX_NOTE_LENGTH}
          </SecondaryText>
        )}
        <AppIconButton
          icon={hasPostedToday ? "check" : "send"}
          mode="contained-tonal"
          size={20}
          iconColor={colors.primary}
          containerColor={colors.primaryContainer}
          accessibilityLabel={t("groups.notes.post")}
          disabled={!canPost}
          loading={postMutation.isPending}
          onPress={handleSubmit(({ text }) => postMutation.mutate(text))}
        />
      </View>
      {fieldState.error && (
        <Text role="alert" aria-live="polite" variant="bodySmall" style={{ color: colors.error }}>
          {fieldState.error.message}
        </Text>
      )}
      {isOffline && !hasPostedToday && <SecondaryText>{t("groups.notes.offline")}</SecondaryText>}
      <DiscardChangesGuard hasUnsavedChanges={characterCount > 0 && !hasPostedToday} />
    </View>
  );
}

function countNoteCharacters(text: string): number {
  return countCharacters(normalizeUserText(text));
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  input: {
    ...fonts.bodyLarge,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
});
