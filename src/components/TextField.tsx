import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { cornerRadius, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";
import { FieldError } from "./FieldError";
import { SecondaryText } from "./SecondaryText";

interface TextFieldProps extends Omit<TextInputProps, "label" | "error" | "ref"> {
  label: string;
  /** Shown under the field while there is no `errorMessage`. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <SecondaryText aria-hidden variant="titleSmall">
        {label}
      </SecondaryText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(errorMessage)}
        outlineStyle={[styles.outline, { backgroundColor: colors.surface }]}
        {...inputProps}
      />
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        hint !== undefined && <SecondaryText>{hint}</SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  outline: { borderRadius: cornerRadius.chip },
});
