import type { LocalDate } from "@hapjang/contracts/primitives";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";

export function WriteVerseButton({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      mode="contained-tonal"
      icon="pencil-outline"
      onPress={() => navigation.navigate("PersonalVerseEditor", { date })}
    >
      {t("verse.personal.write")}
    </AppButton>
  );
}
