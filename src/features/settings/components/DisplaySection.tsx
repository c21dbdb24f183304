import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { userSettingsAtom } from "../../../atoms/preferenceAtoms";
import { ListCard } from "../../../components/ListCard";
import { SectionHeading } from "../../../components/SectionHeading";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { SwitchRow } from "../../../components/SwitchRow";
import { useSaveSettings } from "../../../hooks/useSaveSettings";
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from "../../../models/settings";
import { spacing } from "../../../theme/spacing";

export function DisplaySection() {
  const { t } = useTranslation();
  const settings = useAtomValue(userSettingsAtom);
  const saveSettings = useSaveSettings();

  return (
    <>
      <SectionHeading>{t("settings.sections.display")}</SectionHeading>
      <ListCard>
        <View style={styles.field}>
          <Text variant="titleMedium">{t("settings.theme.title")}</Text>
          <SegmentedControl
            accessibilityLabel={t("settings.theme.title")}
            options={THEME_PREFERENCES}
            value={settings.theme}
            getLabel={(theme) => t(`settings.theme.${theme}`)}
            onChange={(theme) => saveSettings({ theme })}
          />
        </View>
        <View style={styles.field}>
          <Text variant="titleMedium">{t("settings.language.title")}</Text>
          <SegmentedControl
            accessibilityLabel={t("settings.language.title")}
            options={LANGUAGE_PREFERENCES}
            value={settings.language}
            getLabel={(language) => t(`settings.language.${language}`)}
            onChange={(language) => saveSettings({ language })}
          />
        </View>
        <SwitchRow
          title={t("settings.streak.title")}
          description={t("settings.streak.hint")}
          value={settings.isStreakVisible}
          onValueChange={(isStreakVisible) => saveSettings({ isStreakVisible })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, padding: spacing.md },
});
