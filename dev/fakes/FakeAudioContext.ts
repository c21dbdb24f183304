import { SAMPLE_RATE, type SoundBuffer, type SoundParam } from "../../src/core/audio/webAudio";
import type { PlaybackContext } from "../../src/core/platform/AudioOutput";

/** What a graph would demand of react-native-audio-api. */
interface GraphStatistics {
  /** Nodes that were created and not yet disconnected. */
  liveNodeCount: number;
  /** The native queue of a parameter drops events beyond 64. */
  maxQueuedEventCount: number;
  /** Native nodes process in place, so a second output connection receives a wrong signal. */
  maxOutputCount: number;
}

class FakeParam implements SoundParam {
  private readonly node: FakeNode;
  private lastValue = 0;
  /** The native constructor queues the default value. */
  private eventTimes = [0];

  constructor(node: FakeNode) {
    this.node = node;
  }

  get value(): number {
    return this.lastValue;
  }

  set value(value: number) {
    this.queueEvent(value, this.node.context.currentTime);
  }

  setValueAtTime = this.queueEvent;
  setTargetAtTime = this.queueEvent;
  linearRampToValueAtTime = this.queueEvent;
  exponentialRampToValueAtTime = this.queueEvent;

  cancelScheduledValues(cancelTime: number): void {
    this.eventTimes = this.eventTimes.filter((time) => time < cancelTime);
  }

  private queueEvent(value: number, eventTime: number): void {
    const { currentTime, statistics } = this.node.context;
    // The native graph drains a queue only while it processes the parameter's node.
    if (this.node.isActive()) {
      this.eventTimes = this.eventTimes.filter((time) => time >= currentTime);
    }
    this.eventTimes.push(eventTime);
    this.lastValue = value;
    statistics.maxQueuedEventCount = Math.max(
      statistics.maxQueuedEventCount,
      this.eventTimes.length,
    );
  }
}

class FakeNode {
  readonly context: FakeAudioContext;
  private readonly inputs = new Set<FakeNode>();
  private readonly outputs = new Set<object>();
  private isPlaying = false;

  constructor(context: FakeAudioContext) {
    this.context = context;
    context.statistics.liveNodeCount += 1;
  }

  isActive(): boolean {
    return this.isPlaying || [...this.inputs].some((input) => input.isActive());
  }

  connect(destination: object): void {
    const { statistics } = this.context;
    this.outputs.add(destination);
    statistics.maxOutputCount = Math.max(statistics.maxOutputCount, this.outputs.size);
    if (destination instanceof FakeNode) {
      destination.inputs.add(this);
    }
  }

  disconnect(): void {
    for (const destination of this.outputs) {
      if (destination instanceof FakeNode) {
        destination.inputs.delete(this);
      }
    }
    this.outputs.clear();
    this.context.statistics.liveNodeCount -= 1;
  }

  start(): void {
    this.isPlaying = true;
  }

  stop(): void {
    this.isPlaying = false;
  }
}

/** A context that renders nothing and records statistics of its graph. */
export class FakeAudioContext implements PlaybackContext {
  readonly sampleRate = SAMPLE_RATE;
  readonly statistics: GraphStatistics = {
    liveNodeCount: 0,
    maxQueuedEventCount: 0,
    maxOutputCount: 0,
  };
  readonly destination = new FakeNode(this);
  private readonly getTimeSec: () => number;

  constructor(getTimeSec: () => number) {
    this.getTimeSec = getTimeSec;
  }

  get currentTime(): number {
    return this.getTimeSec();
  }

  async resume(): Promise<void> {}

  async close(): Promise<void> {}

  createBuffer(_channelCount: number, length: number, sampleRate: number): SoundBuffer {
    return { duration: length / sampleRate, getChannelData: () => new Float32Array(length) };
  }

  createBufferSource() {
    return Object.assign(new FakeNode(this), { buffer: null, loop: false });
  }

  createBiquadFilter() {
    const node = new FakeNode(this);
    return Object.assign(node, {
      type: "lowpass",
      frequency: new FakeParam(node),
      Q: new FakeParam(node),
      gain: new FakeParam(node),
    });
  }

  createGain() {
    const node = new FakeNode(this);
    return Object.assign(node, { gain: new FakeParam(node) });
  }

  createOscillator() {
    const node = new FakeNode(this);
    return Object.assign(node, { frequency: new FakeParam(node) });
  }

  createStereoPanner() {
    const node = new FakeNode(this);
    return Object.assign(node, { pan: new FakeParam(node) });
  }

  createWaveShaper() {
    return Object.assign(new FakeNode(this), { curve: null });
  }
}
