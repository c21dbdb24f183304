import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "../../../components/NoticeBanner";
import { playerStateAtom, soundPlayerAtom } from "../atoms";

/** Says why there is no sound. A preview that the user stopped needs no notice. */
export function PlaybackBanner() {
  const { t } = useTranslation();
  const soundPlayer = useAtomValue(soundPlayerAtom);
  const { status, meditation } = useAtomValue(playerStateAtom);

  switch (status) {
    case "stopped":
      return meditation && <NoticeBanner icon="volume-off" message={t("sound.notices.paused")} />;
    case "interrupted":
      return <NoticeBanner icon="phone-paused" message={t("sound.notices.interrupted")} />;
    case "headphonesRemoved":
      return <NoticeBanner icon="headphones-off" message={t("sound.notices.headphonesRemoved")} />;
    case "failed":
      return (
        <NoticeBanner
          icon="volume-off"
          tone="error"
          message={t("sound.notices.failed")}
          action={{ label: t("common.retry"), onPress: soundPlayer.play }}
        />
      );
    default:
      return null;
  }
}
