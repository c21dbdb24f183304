import type { PracticeSession } from "@hapjang/contracts/sessions";
import { watchMessageSchema } from "@hapjang/contracts/watchMessages";

import { combineSubscriptions, createEmitter, type Unsubscribe } from "../../../core/emitter";
import { createObservable, type Observable } from "../../../core/observable";
import { parseValidatedJson } from "../../../core/parseValidatedJson";
import { createPracticeTracker } from "./createPracticeTracker";
import { encodePhoneMessage } from "./encodePhoneMessage";
import { type ContextPublisherOptions, startContextPublisher } from "./startContextPublisher";
import { startPlaybackReporter } from "./startPlaybackReporter";
import {
  type MessageDestinations,
  type QueuedMessage,
  storeQueuedMessage,
} from "./storeQueuedMessage";

/** After either failure the message is not acknowledged, so the watch keeps it and resends it. */
type WatchSyncFailure = "writeFailed" | "unreadableMessage";

export interface WatchSync extends Observable<WatchSyncFailure | null> {
  /** Fires once for each session from the watch, after it has been stored. */
  onSessionStored(listener: (session: PracticeSession) => void): Unsubscribe;
  isPracticing(): boolean;
  /** Fires when a message may have changed the result of `isPracticing`. */
  onPracticeChanged(listener: () => void): Unsubscribe;
  stop(): void;
}

/** Validates, stores and acknowledges what the watch sends. It needs no mounted screen. */
export function startWatchSync(options: ContextPublisherOptions & MessageDestinations): WatchSync {
  const { watchBridge, meditationPlayer, reportError } = options;
  const failure = createObservable<WatchSyncFailure | null>(null);
  const storedSessions = createEmitter<PracticeSession>();
  const practiceTracker = createPracticeTracker(options.clock);
  const contextPublisher = startContextPublisher(options);
  const playbackReporter = startPlaybackReporter(watchBridge, meditationPlayer);

  async function storeAndAcknowledge(message: QueuedMessage) {
    try {
      const newSession = await storeQueuedMessage(message, options);
      watchBridge.sendMessage(encodePhoneMessage("acknowledged", { messageId: message.messageId }));
      failure.setState(null);
      if (newSession) {
        storedSessions.emit(newSession);
      }
    } catch (error) {
      reportError(`Storing watch message ${message.messageId} failed`, error);
      failure.setState("writeFailed");
    }
  }

  function handleMessage(text: string) {
    const message = parseValidatedJson(text, watchMessageSchema);
    if (!message) {
      reportError("A watch message does not match watchMessageSchema", { length: text.length });
      failure.setState("unreadableMessage");
      return;
    }
    practiceTracker.handleMessage(message);
    switch (message.type) {
      case "bowSessionFinished":
      case "profileCalibrated":
        void storeAndAcknowledge(message);
        break;
      case "meditationFinished":
        // `meditationEndedEarly` is never queued, so a lost link may have dropped it.
        if (!message.session.completed) {
          const { version, session } = message;
          meditationPlayer.handleCommand({
            version,
            type: "meditationEndedEarly",
            sessionId: session.id,
          });
        }
        void storeAndAcknowledge(message);
        break;
      case "meditationStarted":
      case "meditationVolumeChanged":
      case "meditationEndedEarly":
        meditationPlayer.handleCommand(message);
        break;
      case "contextRequested":
        void contextPublisher.publishContext();
        // The watch has just reconnected, and may have missed it.
        playbackReporter.sendLastStatus();
        break;
    }
  }

  return {
    getState: failure.getState,
    subscribe: failure.subscribe,
    onSessionStored: storedSessions.subscribe,
    isPracticing: practiceTracker.isPracticing,
    onPracticeChanged: practiceTracker.subscribe,
    stop: combineSubscriptions(
      watchBridge.onMessage(handleMessage),
      playbackReporter.stop,
      contextPublisher.stop,
    ),
  };
}
