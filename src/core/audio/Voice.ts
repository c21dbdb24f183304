import { remove } from "es-toolkit/array";

import { createFader, FADE_TIME_CONSTANT_COUNT, type Fader } from "./fader";
import { createStereoSilence } from "./nodes";
import type { Random } from "./random";
import {
  type GainNode,
  RENDER_QUANTUM_LENGTH,
  type SoundContext,
  type SoundNode,
  type SoundParam,
  type SourceNode,
} from "./webAudio";

/** How far ahead of the audio clock events are scheduled, and so the longest inaudible stall. */
const LOOKAHEAD_SEC = 1.5;
/** The lookahead of a new voice starts here and grows, which spreads its synthesis over time. */
const INITIAL_LOOKAHEAD_SEC = 0.25;
/** The margin that keeps an immediate event from reaching the audio thread late. */
const SCHEDULING_LATENCY_SEC = 0.03;
/** The native graph frees a stopped source only if it is still connected after its start time. */
const DISCONNECT_DELAY_SEC = LOOKAHEAD_SEC + 0.5;

/**
 * A source and its processors in series. Native nodes process their input in place, so each node
 * may have only one output connection; building the graph from chains guarantees that.
 */
export interface Chain {
  source: SourceNode;
  processors: SoundNode[];
  /** Defaults to the voice's output. */
  destination?: SoundNode | SoundParam;
  /** Defaults to now. */
  startTime?: number;
  /** A time from which the chain is silent. Defaults to the voice's end. */
  endTime?: number;
}

interface ScheduledEvent {
  time: number;
  run(time: number): void;
}

/** One sound behind one gain: owns its nodes, and schedules its events ahead of the audio clock. */
export class Voice {
  readonly context: SoundContext;
  readonly random: Random;
  readonly output: GainNode;
  readonly startTime: number;
  isReleased = false;
  private endTime = Infinity;
  private fadeEndTime = Infinity;
  private readonly fader: Fader;
  private events: ScheduledEvent[] = [];
  private readonly playingChains: { source: SourceNode; nodes: SoundNode[]; endTime: number }[] =
    [];
  private readonly stoppedChains: { nodes: SoundNode[]; disconnectTime: number }[] = [];

  constructor(context: SoundContext, random: Random, destination: SoundNode, gain: number) {
    this.context = context;
    this.random = random;
    this.fader = createFader(context, gain);
    this.output = this.fader.node;
    this.startTime = this.getEarliestTime();
    this.output.connect(destination);
  }

  getEarliestTime(): number {
    return this.context.currentTime + SCHEDULING_LATENCY_SEC;
  }

  play(chain: Chain): void {
    const {
      source,
      processors,
      destination = this.output,
      startTime = this.context.currentTime,
    } = chain;
    const nodes = [source, ...processors];
    nodes.forEach((node, index) => node.connect(nodes[index + 1] ?? destination));
    // A native oscillator that starts inside a render quantum drops the end of that quantum.
    const { sampleRate } = this.context;
    const quantumIndex = Math.floor((startTime * sampleRate) / RENDER_QUANTUM_LENGTH);
    source.start((quantumIndex * RENDER_QUANTUM_LENGTH) / sampleRate);
    this.playingChains.push({ source, nodes, endTime: chain.endTime ?? Infinity });
  }

  /**
   * Feeds the output with silence. The native graph skips a node that has no active input, so the
   * events of its gain would accumulate until the queue overflows.
   */
  keepOutputActive(): void {
    this.play({ source: createStereoSilence(this.context), processors: [] });
  }

  /** Calls `run` shortly before `time`. After a stall it receives a later time. */
  schedule(time: number, run: (time: number) => void): void {
    this.events.push({ time, run });
  }

  /** Schedules `run` repeatedly. It returns the seconds from its event to the next. */
  repeat(run: (time: number) => number, firstTime = this.startTime): void {
    this.schedule(firstTime, (time) => this.repeat(run, time + run(time)));
  }

  fadeTo(gain: number, timeConstantSec: number): void {
    const startTime = this.getEarliestTime();
    this.fader.fadeTo(gain, startTime, timeConstantSec);
    this.fadeEndTime = startTime + FADE_TIME_CONSTANT_COUNT * timeConstantSec;
  }

  /** Fades out. Later calls of `update` release the nodes. */
  stop(timeConstantSec: number): void {
    this.fadeTo(0, timeConstantSec);
    this.events = [];
    this.endTime = this.fadeEndTime;
  }

  update(currentTime: number): void {
    this.runDueEvents(currentTime);
    this.releaseEndedChains(currentTime);
    if (currentTime >= this.fadeEndTime) {
      this.fader.endFade(this.getEarliestTime());
      this.fadeEndTime = Infinity;
    }
    if (currentTime >= this.endTime && this.stoppedChains.length === 0) {
      this.output.disconnect();
      this.isReleased = true;
    }
  }

  private runDueEvents(currentTime: number): void {
    const lookaheadSec = Math.min(
      LOOKAHEAD_SEC,
      INITIAL_LOOKAHEAD_SEC + currentTime - this.startTime,
    );
    const isDue = (event: ScheduledEvent) => event.time < currentTime + lookaheadSec;
    while (this.events.some(isDue)) {
      for (const event of remove(this.events, isDue)) {
        event.run(Math.max(event.time, this.getEarliestTime()));
      }
    }
  }

  private releaseEndedChains(currentTime: number): void {
    const endedChains = remove(
      this.playingChains,
      (chain) => Math.min(chain.endTime, this.endTime) <= currentTime,
    );
    for (const { source, nodes } of endedChains) {
      source.stop();
      this.stoppedChains.push({ nodes, disconnectTime: currentTime + DISCONNECT_DELAY_SEC });
    }
    for (const { nodes } of remove(
      this.stoppedChains,
      (chain) => chain.disconnectTime <= currentTime,
    )) {
      nodes.forEach((node) => node.disconnect());
    }
  }
}
