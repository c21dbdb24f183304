import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

/**
 * Android's `mediaPlayback` foreground service and audio focus. react-native-audio-api has both,
 * but it swallows a refused service start and ignores the result of a focus request.
 */
export interface Spec extends TurboModule {
  /**
   * Starts the service with an ongoing, silent notification that opens the app. The service runs
   * the headless task `MeditationPlayback`, with no timeout and allowed in the foreground.
   *
   * After `startForeground`, which Android 15 requires first, it requests `AUDIOFOCUS_GAIN` for
   * `USAGE_MEDIA`. Resolves once focus is granted, and rejects if either step is refused. On a
   * running service it updates the notification and repeats the focus request.
   *
   * Only `stopService` stops the service: neither refused focus nor the end of the task does.
   */
  startService(channelName: string, title: string): Promise<void>;
  /** Abandons audio focus and stops the service. Resolves too when it is not running. */
  stopService(): Promise<void>;
  /** `AUDIOFOCUS_LOSS_TRANSIENT`. The service keeps running: it could not restart in the background. */
  readonly onFocusLostTransiently: CodegenTypes.EventEmitter<void>;
  /** `AUDIOFOCUS_GAIN` after a transient loss. */
  readonly onFocusRegained: CodegenTypes.EventEmitter<void>;
  /** `AUDIOFOCUS_LOSS`. */
  readonly onFocusLost: CodegenTypes.EventEmitter<void>;
  /** `ACTION_AUDIO_BECOMING_NOISY`, for as long as the service runs, with or without focus. */
  readonly onBecomingNoisy: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("MeditationPlayback");
