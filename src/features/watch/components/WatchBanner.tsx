import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { watchSyncFailureAtom } from "../atoms";

export function WatchBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watchStatus = useAtomValue(watchStatusAtom);
  const syncFailure = useAtomValue(watchSyncFailureAtom);

  if (syncFailure) {
    return (
      <NoticeBanner icon="alert-circle-outline" tone="error" message={t(`watch.${syncFailure}`)} />
    );
  }
  if (watchStatus?.isPaired === false) {
    return (
      <NoticeBanner
        icon="watch"
        message={t("watch.notPaired")}
        action={{
          label: t("watch.showGuide"),
          onPress: () => navigation.navigate("Guide", { initialStep: "pairing" }),
        }}
      />
    );
  }
  return null;
}
