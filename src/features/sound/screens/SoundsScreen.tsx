import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { ACCENT_LAYER_KEYS, AMBIENT_LAYER_KEYS } from "../../../models/soundMix";
import { playerStateAtom } from "../atoms";
import { ChimeSection } from "../components/ChimeSection";
import { EditedPresetCard } from "../components/EditedPresetCard";
import { LayerSection } from "../components/LayerSection";
import { MeditationPlayerCard } from "../components/MeditationPlayerCard";
import { MixPicker } from "../components/MixPicker";
import { PlaybackBanner } from "../components/PlaybackBanner";
import { PreviewPlayerCard } from "../components/PreviewPlayerCard";

export function SoundsScreen() {
  const { t } = useTranslation();
  const { meditation } = useAtomValue(playerStateAtom);

  return (
    <Screen title={t("common.tabs.Sounds")}>
      {meditation ? <MeditationPlayerCard meditation={meditation} /> : <PreviewPlayerCard />}
      <PlaybackBanner />
      <MixPicker />
      <LayerSection title={t("sound.sections.ambience")} layerKeys={AMBIENT_LAYER_KEYS} />
      <LayerSection title={t("sound.sections.accents")} layerKeys={ACCENT_LAYER_KEYS} />
      <ChimeSection />
      {/* Last, so that its appearance never moves a slider that is being dragged. */}
      <EditedPresetCard />
    </Screen>
  );
}
