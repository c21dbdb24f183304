import { WaveFile } from "wavefile";

import { parseRenderOptions } from "../../scripts/sound/renderOptions";
import { renderWav } from "../../scripts/sound/renderWav";
import { measurePeak } from "../support/audioAnalysis";

const parseCommand = (command: string) => parseRenderOptions(command.split(" "));

test.each(["--layer rain", "--preset nightShore", "--chime bell"])(
  "renders %s to a stereo WAV file",
  async (sound) => {
    const wav = new WaveFile(await renderWav(parseCommand(`${sound} --seconds 2 --output a.wav`)));

    const channels = wav.getSamples();
    expect(channels.map((samples) => samples.length)).toEqual([96_000, 96_000]);
    expect(measurePeak(channels[0])).toBeGreaterThan(1000);
  },
);

test.each([
  ["--layer snow --output a.wav", /at layer/],
  ["--layer rain", /at output/],
  ["--output a.wav", /One of --layer, --preset and --chime is required/],
  ["--layer rain --output a.wav --seconds 1201", /at seconds/],
  ["--layer rain --output a.wav --seed 1.5", /at seed/],
])("refuses %s", (command, expectedMessage) => {
  expect(() => parseCommand(command)).toThrow(expectedMessage);
});
