import type { AudioOutput } from "../AudioOutput";

/** Implemented by `createAudioOutput.ios.ts` and `createAudioOutput.android.ts`. */
export function createAudioOutput(): AudioOutput;
