import { MAX_VOLUME } from "@hapjang/contracts/limits";
import { range, unionBy } from "es-toolkit";
import { WaveFile } from "wavefile";

import { PRESET_MIXES } from "../../src/models/soundMix";
import { renderEngine } from "./renderOffline";
import type { RenderOptions } from "./renderOptions";

const MAX_INT16 = 2 ** 15 - 1;

/** Returns a 16-bit stereo WAV file. */
export async function renderWav({
  layer,
  frequency,
  preset,
  chime,
  seconds,
  seed,
}: RenderOptions): Promise<Uint8Array> {
  const layers = unionBy(
    layer.map((key) => ({ key, volume: MAX_VOLUME, frequency })),
    preset ? PRESET_MIXES[preset].layers : [],
    (setting) => setting.key,
  );
  const audio = await renderEngine({
    durationSec: seconds,
    seed,
    setUp(engine) {
      engine.setLayers(layers);
      if (chime) {
        engine.playChime(chime);
      }
    },
  });

  const channels = range(audio.numberOfChannels).map(
    (index) =>
      new Int16Array(audio.getChannelData(index).map((sample) => Math.round(sample * MAX_INT16))),
  );
  const wav = new WaveFile();
  wav.fromScratch(channels.length, audio.sampleRate, "16", channels);
  return wav.toBuffer();
}
