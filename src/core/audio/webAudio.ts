/**
 * The subset of Web Audio that the engine uses. react-native-audio-api, browsers and
 * node-web-audio-api all implement it; docs/sound.md lists where the first deviates.
 */

/** Fixed: a headset just after a call may prefer 16 kHz, too low for the filter sweeps. */
export const SAMPLE_RATE = 48_000;
export const RENDER_QUANTUM_LENGTH = 128;

export interface SoundParam {
  value: number;
  automationRate?: string;
  setValueAtTime(value: number, startTime: number): unknown;
  setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
  exponentialRampToValueAtTime(value: number, endTime: number): unknown;
  cancelScheduledValues(cancelTime: number): unknown;
}

export interface SoundNode {
  connect(destination: SoundNode | SoundParam): unknown;
  disconnect(): void;
}

export interface SourceNode extends SoundNode {
  start(when: number): void;
  stop(): void;
}

export interface SoundBuffer {
  readonly duration: number;
  getChannelData(channelNumber: number): Float32Array;
}

export interface BufferSourceNode extends SourceNode {
  buffer: SoundBuffer | null;
  loop: boolean;
}

export interface GainNode extends SoundNode {
  readonly gain: SoundParam;
}

export interface FilterNode extends SoundNode {
  type: string;
  readonly frequency: SoundParam;
  readonly Q: SoundParam;
  readonly gain: SoundParam;
}

export interface SoundContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: SoundNode;
  createBiquadFilter(): FilterNode;
  createBuffer(channelCount: number, length: number, sampleRate: number): SoundBuffer;
  createBufferSource(): BufferSourceNode;
  createGain(): GainNode;
  createOscillator(): SourceNode & { readonly frequency: SoundParam };
  createStereoPanner(): SoundNode & { readonly pan: SoundParam };
  createWaveShaper(): SoundNode & { curve: Float32Array | null };
}
