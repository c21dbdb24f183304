import type { Note } from "@hapjang/contracts/api/notes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppIconButton } from "../../../components/AppIconButton";
import { SecondaryText } from "../../../components/SecondaryText";
import { SerifText } from "../../../components/SerifText";
import { spacing } from "../../../theme/spacing";
import { getMemberName } from "../services/groupNames";

interface NoteRowProps {
  note: Note;
  isOwn: boolean;
  onOpenOptions(): void;
}

export function NoteRow({ note, isOwn, onOpenOptions }: NoteRowProps) {
  const { t } = useTranslation();
  const name = getMemberName(t, note);
  return (
    <View style={styles.row}>
      <View accessible style={styles.note}>
        <SecondaryText>{isOwn ? t("groups.members.self", { name }) : name}</SecondaryText>
        <SerifText size={18}>{note.text}</SerifText>
      </View>
      {!isOwn && (
        <AppIconButton
          icon="dots-vertical"
          size={20}
          accessibilityLabel={t("groups.notes.options", { name })}
          onPress={onOpenOptions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xxs },
  note: { flex: 1, gap: 2, padding: spacing.sm, paddingLeft: spacing.md },
});
