import { z } from "zod";

import { idSchema, localDateSchema } from "../primitives";
import { countCharacters } from "../text";
import { hasControlCharacter, userTextSchema } from "../userText";
import { defineEndpoint } from "./endpoint";
import { memberIdentitySchema } from "./members";

export const MAX_NOTE_LENGTH = 100;
/** Fits the longest emoji in every position, and bounds stacks of combining marks. */
const MAX_NOTE_CODE_UNITS = MAX_NOTE_LENGTH * 16;

export const noteTextSchema = userTextSchema
  .min(1, "must have visible characters")
  .refine((text) => !hasControlCharacter(text), "must not contain a control character")
  .refine(
    (text) => text.length <= MAX_NOTE_CODE_UNITS && countCharacters(text) <= MAX_NOTE_LENGTH,
    `must have at most ${MAX_NOTE_LENGTH} characters`,
  );

export const noteSchema = memberIdentitySchema.extend({
  id: idSchema,
  /** The author's calendar date. */
  date: localDateSchema,
  text: z.string(),
});
export type Note = z.infer<typeof noteSchema>;

export const postNoteEndpoint = defineEndpoint({
  method: "POST",
  path: "/groups/:id/notes",
  auth: "required",
  params: z.object({ id: idSchema }),
  body: z.strictObject({ text: noteTextSchema }),
  response: noteSchema,
});
