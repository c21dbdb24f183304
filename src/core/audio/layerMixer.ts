import { getLayerSetting, type LayerKey, type LayerSetting } from "../../models/soundMix";
import { LAYER_DEFINITIONS } from "./layers/layerDefinitions";
import { convertVolumeToGain, VOLUME_TIME_CONSTANT_SEC } from "./levels";
import type { Voice } from "./Voice";

const CROSSFADE_TIME_CONSTANT_SEC = 0.15;
/** Dragging a slider auditions its accent at most this often. */
const MIN_AUDITION_INTERVAL_SEC = 5;

/** Keeps one voice for each audible layer. A layer at volume 0 has no nodes and costs nothing. */
export function createLayerMixer(createSilentVoice: () => Voice) {
  const activeLayers = new Map<
    LayerKey,
    { voice: Voice; setting: LayerSetting; auditionTime: number }
  >();
  let audibleSettings: LayerSetting[] = [];

  /** Starts one waiting layer. Starting all in one task would block the JavaScript thread. */
  function startNextLayer(): void {
    const setting = audibleSettings.find(({ key }) => !activeLayers.has(key));
    if (!setting) {
      return;
    }
    const voice = createSilentVoice();
    LAYER_DEFINITIONS[setting.key].start(voice, setting.frequency);
    voice.fadeTo(convertVolumeToGain(setting.volume), CROSSFADE_TIME_CONSTANT_SEC);
    activeLayers.set(setting.key, { voice, setting, auditionTime: -Infinity });
  }

  function setLayers(settings: readonly LayerSetting[]): void {
    audibleSettings = settings.filter((setting) => setting.volume > 0);
    for (const [key, layer] of activeLayers) {
      const setting = getLayerSetting(settings, key);
      // A voice has already scheduled its next events, so a new frequency needs a new voice.
      if (setting.volume === 0 || setting.frequency !== layer.setting.frequency) {
        layer.voice.stop(CROSSFADE_TIME_CONSTANT_SEC);
        activeLayers.delete(key);
      } else if (setting.volume !== layer.setting.volume) {
        layer.voice.fadeTo(convertVolumeToGain(setting.volume), VOLUME_TIME_CONSTANT_SEC);
        layer.setting = setting;
      }
    }
    startNextLayer();
  }

  function auditionLayer(key: LayerKey): void {
    const layer = activeLayers.get(key);
    if (!layer) {
      return;
    }
    const time = layer.voice.getEarliestTime();
    if (time - layer.auditionTime >= MIN_AUDITION_INTERVAL_SEC) {
      layer.auditionTime = time;
      LAYER_DEFINITIONS[key].playOnce?.(layer.voice, time);
    }
  }

  return { startNextLayer, setLayers, auditionLayer };
}
