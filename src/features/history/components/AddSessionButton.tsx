import type { LocalDate } from "@hapjang/contracts/primitives";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { AppButton } from "../../../components/AppButton";

/** Renders nothing unless a watch is paired. */
export function AddSessionButton({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watchStatus = useAtomValue(watchStatusAtom);
  if (!watchStatus?.isPaired) {
    return null;
  }
  return (
    <AppButton icon="plus" onPress={() => navigation.navigate("AddSession", { date })}>
      {t("history.add.action")}
    </AppButton>
  );
}
