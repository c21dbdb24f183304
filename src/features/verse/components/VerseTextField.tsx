import { countCharacters } from "@hapjang/contracts/text";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getSerifStyle } from "../../../components/SerifText";
import { TextField } from "../../../components/TextField";
import { MAX_PERSONAL_VERSE_LENGTH, type PersonalVerse } from "../../../models/personalVerse";
import { spacing } from "../../../theme/spacing";

const FONT_SIZE = 21;

export function VerseTextField({ control }: { control: Control<PersonalVerse> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "text" });
  const placeholder = t("verse.editor.placeholder");
  const length = countCharacters(field.value.trim());
  const lengths = { length, maxLength: MAX_PERSONAL_VERSE_LENGTH };
  const errorMessage =
    fieldState.error?.type === "custom"
      ? t("verse.editor.tooLong", lengths)
      : t("verse.editor.empty");

  return (
    <TextField
      multiline
      autoFocus={field.value === ""}
      label={t("verse.personal.title")}
      placeholder={placeholder}
      hint={t("verse.editor.length", lengths)}
      errorMessage={fieldState.invalid ? errorMessage : undefined}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      contentStyle={[styles.input, getSerifStyle(field.value || placeholder, FONT_SIZE)]}
    />
  );
}

const styles = StyleSheet.create({
  // A long text scrolls inside the field, which keeps the count and Save near the keyboard.
  input: { height: 200, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
