import { range } from "es-toolkit";
import FFT from "fft.js";

// A global lookup is slow inside Jest's sandbox, and these run once per sample.
const { abs, log10, max, sqrt } = Math;

const SPECTRUM_LENGTH = 16_384;
const MIN_STRIKE_LEVEL_DB = -30;
const MIN_STRIKE_RISE_DB = 6;

/** Returns the left channel from `startSec` to `endSec`. */
export function getSamples(audio: AudioBuffer, startSec = 0, endSec = audio.duration) {
  return audio.getChannelData(0).subarray(startSec * audio.sampleRate, endSec * audio.sampleRate);
}

function computeDotProduct(first: Float32Array, second: Float32Array) {
  return first.reduce((sum, sample, index) => sum + sample * second[index], 0);
}

export function measureLevelDb(samples: Float32Array) {
  return 10 * log10(computeDotProduct(samples, samples) / samples.length);
}

export function measurePeak(samples: Float32Array) {
  return samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

/** Returns the largest second difference. A step in a low tone raises it by the step's size. */
export function measureDiscontinuity(samples: Float32Array) {
  return measurePeak(
    samples.subarray(2).map((sample, index) => sample - 2 * samples[index + 1] + samples[index]),
  );
}

export function measureStereoCorrelation(audio: AudioBuffer) {
  const [left, right] = [audio.getChannelData(0), audio.getChannelData(1)];
  return (
    computeDotProduct(left, right) /
    sqrt(computeDotProduct(left, left) * computeDotProduct(right, right))
  );
}

/** Returns the level of each 100 ms, with power averaged over both channels. */
export function measureBlockLevelsDb(audio: AudioBuffer) {
  const blockLength = audio.sampleRate / 10;
  return range(0, audio.length - blockLength + 1, blockLength).map((startIndex) => {
    const [left, right] = [0, 1].map((channel) =>
      audio.getChannelData(channel).subarray(startIndex, startIndex + blockLength),
    );
    return (
      10 *
      log10((computeDotProduct(left, left) + computeDotProduct(right, right)) / blockLength / 2)
    );
  });
}

/** Returns the 95th minus the 5th percentile of the 100 ms levels. */
export function measureSpreadDb(audio: AudioBuffer) {
  const levelsDb = Float64Array.from(measureBlockLevelsDb(audio)).sort();
  const getPercentile = (fraction: number) =>
    levelsDb[Math.round(fraction * (levelsDb.length - 1))];
  return getPercentile(0.95) - getPercentile(0.05);
}

/** Returns the level of the octave around each of `centersHz`, relative to the loudest. */
export function measureOctaveBandsDb(audio: AudioBuffer, centersHz: number[]) {
  const fft = new FFT(SPECTRUM_LENGTH);
  const spectrum = fft.createComplexArray();
  const weights = range(SPECTRUM_LENGTH).map((index) =>
    Math.sin((Math.PI * index) / SPECTRUM_LENGTH),
  );
  const getBin = (frequencyHz: number) =>
    Math.ceil((frequencyHz * SPECTRUM_LENGTH) / audio.sampleRate);
  const bandBins = centersHz.map((centerHz) =>
    range(getBin(centerHz / Math.SQRT2), getBin(centerHz * Math.SQRT2)),
  );
  const powers = centersHz.map(() => 0);
  const samples = getSamples(audio);

  for (const startIndex of range(0, samples.length - SPECTRUM_LENGTH, SPECTRUM_LENGTH / 2)) {
    fft.realTransform(
      spectrum,
      weights.map((weight, index) => weight * samples[startIndex + index]),
    );
    bandBins.forEach((bins, bandIndex) => {
      powers[bandIndex] += bins.reduce(
        (sum, bin) => sum + spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2,
        0,
      );
    });
  }
  return powers.map((power) => 10 * log10(power / max(...powers)));
}

/** Returns the peak cross-correlation, scaled so that an exact copy of `passage` gives 1. */
export function measureBestMatch(passage: Float32Array, samples: Float32Array) {
  const length = 2 ** Math.ceil(Math.log2(2 * passage.length));
  const fft = new FFT(length);
  const computeSpectrum = (values: Float32Array) => {
    const paddedValues = new Float64Array(length);
    paddedValues.set(values);
    const spectrum = new Float64Array(2 * length);
    fft.realTransform(spectrum, paddedValues);
    fft.completeSpectrum(spectrum);
    return spectrum;
  };
  const passageSpectrum = computeSpectrum(passage);
  const correlation = new Float32Array(2 * length);
  let peak = 0;

  for (const startIndex of range(0, samples.length, length - passage.length)) {
    const spectrum = computeSpectrum(samples.subarray(startIndex, startIndex + length));
    for (let index = 0; index < spectrum.length; index += 2) {
      const [real, imaginary] = [spectrum[index], spectrum[index + 1]];
      spectrum[index] = real * passageSpectrum[index] + imaginary * passageSpectrum[index + 1];
      spectrum[index + 1] = imaginary * passageSpectrum[index] - real * passageSpectrum[index + 1];
    }
    fft.inverseTransform(correlation, spectrum);
    peak = max(peak, measurePeak(correlation));
  }
  return peak / computeDotProduct(passage, passage);
}

/** Returns the onset of each loud strike, to the nearest second. */
export function findStrikeTimesSec(audio: AudioBuffer) {
  const levelsDb = measureBlockLevelsDb(audio);
  const isRising = (index: number) =>
    levelsDb[index] >
    max(MIN_STRIKE_LEVEL_DB, (levelsDb[index - 2] ?? -Infinity) + MIN_STRIKE_RISE_DB);
  return range(levelsDb.length)
    .filter((index) => isRising(index) && !isRising(index - 1))
    .map((index) => Math.round(index / 10));
}
