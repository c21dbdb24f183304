import DateTimePicker, { type AndroidNativeProps } from "@react-native-community/datetimepicker";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { localeAtom } from "../atoms/preferenceAtoms";
import { AppButton } from "../components/AppButton";
import { AppDialog } from "../components/AppDialog";
import type { DatePickerProps } from "../components/PlatformComponents";
import { getLocalDate, getLocalTime } from "../core/time/offsetDateTimes";
import { useAppTheme } from "../theme/themes";

/** Keeps its first props, because the library resets the user's selection when a handler changes. */
function AndroidPickerDialog(props: AndroidNativeProps) {
  const [initialProps] = useState(props);
  return <DateTimePicker {...initialProps} />;
}

/** Android's picker is a dialog of its own. The iOS picker is a view, so it is put in ours. */
export function NativeDatePicker({
  title,
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { languageTag } = useAtomValue(localeAtom);
  const [selection, setSelection] = useState(
    () => new Date(mode === "date" ? value : `2000-01-01T${value}:00Z`),
  );

  const pickerProps = {
    mode,
    value: selection,
    // The values have no time zone, so the picker works in UTC.
    timeZoneName: "UTC",
    minimumDate: minDate ? new Date(minDate) : undefined,
    maximumDate: maxDate ? new Date(maxDate) : undefined,
  };

  function confirmDate(date: Date) {
    const dateTime = date.toISOString();
    onConfirm(mode === "date" ? getLocalDate(dateTime) : getLocalTime(dateTime));
  }

  if (Platform.OS === "android") {
    return (
      <AndroidPickerDialog
        {...pickerProps}
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton onPress={onDismiss}>{t("common.cancel")}</AppButton>
          <AppButton onPress={() => confirmDate(selection)}>{t("common.ok")}</AppButton>
        </>
      }
    >
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        locale={languageTag}
        themeVariant={theme.dark ? "dark" : "light"}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
