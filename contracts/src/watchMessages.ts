import { z } from "zod";

import { calibrationProfileSchema } from "./calibration";
import { cueRuleSchema } from "./cueRules";
import { MAX_MEDITATION_MIN, MAX_VOLUME } from "./limits";
import { idSchema, localDateSchema } from "./primitives";
import {
  bowSessionSchema,
  bowTargetSchema,
  meditationSessionSchema,
  plannedMinSchema,
} from "./sessions";

export const WATCH_PROTOCOL_VERSION = 1;

const messageSchema = z.object({ version: z.literal(WATCH_PROTOCOL_VERSION) });

/** The watch resends a queued message until the phone acknowledges its `messageId`. */
const queuedMessageSchema = messageSchema.extend({ messageId: idSchema });

/** Messages from the watch to the phone. Those without a `messageId` are never queued. */
export const watchMessageSchema = z.discriminatedUnion("type", [
  queuedMessageSchema.extend({
    type: z.literal("bowSessionFinished"),
    session: bowSessionSchema.omit({ kind: true, source: true }),
    /** One heart rate in bpm for each `HEART_RATE_INTERVAL_SEC` from the start; 0 is a gap. */
    heartRateSeries: z.array(z.int().min(0)),
    /** The bows counted in each minute from the start. */
    bowsPerMinute: z.array(z.int().min(0)),
    /** True when `session` includes prompts that the user confirmed after it had ended. */
    isAmendment: z.boolean().default(false),
  }),
  queuedMessageSchema.extend({
    type: z.literal("meditationFinished"),
    session: meditationSessionSchema.omit({ kind: true, mixId: true }),
  }),
  queuedMessageSchema.extend({
    type: z.literal("profileCalibrated"),
    profile: calibrationProfileSchema,
  }),
  messageSchema.extend({ type: z.literal("contextRequested") }),
  messageSchema.extend({ type: z.literal("bowingStatusChanged"), isBowing: z.boolean() }),
  messageSchema.extend({
    type: z.literal("meditationStarted"),
    sessionId: idSchema,
    plannedMin: plannedMinSchema,
    remainingSec: z
      .number()
      .min(0)
      .max(MAX_MEDITATION_MIN * 60),
    volume: z.int().min(0).max(MAX_VOLUME),
    /** True when the meditation is already in progress. */
    isRepeat: z.boolean().default(false),
    /** The `isPlaying` that the watch last received for `sessionId`. */
    wasPlaying: z.boolean().default(false),
  }),
  messageSchema.extend({
    type: z.literal("meditationVolumeChanged"),
    sessionId: idSchema,
    volume: z.int().min(0).max(MAX_VOLUME),
  }),
  messageSchema.extend({ type: z.literal("meditationEndedEarly"), sessionId: idSchema }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** Messages from the phone to the watch. */
export const phoneMessageSchema = z.discriminatedUnion("type", [
  messageSchema.extend({ type: z.literal("acknowledged"), messageId: idSchema }),
  messageSchema.extend({
    type: z.literal("contextUpdated"),
    cueRules: z.array(cueRuleSchema),
    /** The active profile of each wrist that has one. */
    profiles: z.array(calibrationProfileSchema),
    /** Every profile id that the phone has received, replaced and deleted ones included. */
    receivedProfileIds: z.array(idSchema),
    today: z.object({
      date: localDateSchema,
      bowCount: z.int().min(0),
      target: bowTargetSchema,
      /** Every bow session of `date` and the day before that the phone knows, deleted ones included. */
      sessionIds: z.array(idSchema),
    }),
  }),
  messageSchema.extend({
    type: z.literal("playbackStatusChanged"),
    sessionId: idSchema,
    isPlaying: z.boolean(),
  }),
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

export type MessageOfType<Type extends (WatchMessage | PhoneMessage)["type"]> = Extract<
  WatchMessage | PhoneMessage,
  { type: Type }
>;
