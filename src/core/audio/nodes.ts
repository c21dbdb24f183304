import {
  type BufferSourceNode,
  type FilterNode,
  type GainNode,
  RENDER_QUANTUM_LENGTH,
  type SoundBuffer,
  type SoundContext,
} from "./webAudio";

/** Low-pass and high-pass filters read `Q` in decibels; −3 dB has no resonant peak. */
const BUTTERWORTH_Q_DB = -3;

export function createGain(context: SoundContext, gain: number): GainNode {
  const node = context.createGain();
  node.gain.value = gain;
  return node;
}

function createFilter(
  context: SoundContext,
  type: string,
  frequencyHz: number,
  q: number,
): FilterNode {
  const node = context.createBiquadFilter();
  node.type = type;
  // Native filters always read their frequency once per render quantum.
  node.frequency.automationRate = "k-rate";
  node.frequency.value = frequencyHz;
  node.Q.value = q;
  return node;
}

export function createLowPass(context: SoundContext, cutoffHz: number): FilterNode {
  return createFilter(context, "lowpass", cutoffHz, BUTTERWORTH_Q_DB);
}

export function createBandPass(context: SoundContext, centerHz: number, q: number): FilterNode {
  return createFilter(context, "bandpass", centerHz, q);
}

export function createResonance(
  context: SoundContext,
  centerHz: number,
  q: number,
  gainDb: number,
): FilterNode {
  const node = createFilter(context, "peaking", centerHz, q);
  node.gain.value = gainDb;
  return node;
}

export function createPanner(context: SoundContext, pan: number) {
  const node = context.createStereoPanner();
  node.pan.value = pan;
  return node;
}

export function createLoop(context: SoundContext, buffer: SoundBuffer): BufferSourceNode {
  const node = context.createBufferSource();
  node.buffer = buffer;
  node.loop = true;
  return node;
}

export function createStereoSilence(context: SoundContext): BufferSourceNode {
  return createLoop(context, context.createBuffer(2, RENDER_QUANTUM_LENGTH, context.sampleRate));
}
