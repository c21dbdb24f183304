import { parseArgs } from "node:util";

import { z } from "zod";

import { CHIME_KEYS, LAYER_FREQUENCIES, LAYER_KEYS, PRESET_KEYS } from "../../src/models/soundMix";

/** A render is held in memory several times over, at 23 MB a minute for each copy. */
const MAX_DURATION_SEC = 1200;

export const USAGE = `Usage: npm run sound:render -- SOUND... --output FILE.wav [--seconds 1..${MAX_DURATION_SEC}] [--seed N]

Sounds:
  --layer      ${LAYER_KEYS.join(" | ")} (repeatable)
  --frequency  ${LAYER_FREQUENCIES.join(" | ")} (of each --layer)
  --preset     ${PRESET_KEYS.join(" | ")}
  --chime      ${CHIME_KEYS.join(" | ")}`;

const renderOptionsSchema = z
  .object({
    layer: z.array(z.enum(LAYER_KEYS)).default([]),
    frequency: z.enum(LAYER_FREQUENCIES).default("sometimes"),
    preset: z.enum(PRESET_KEYS).optional(),
    chime: z.enum(CHIME_KEYS).optional(),
    seconds: z.coerce.number().min(1).max(MAX_DURATION_SEC).default(60),
    seed: z.coerce.number().pipe(z.int32()).default(1),
    output: z.string().min(1),
  })
  .refine(
    ({ layer, preset, chime }) => layer.length > 0 || preset || chime,
    "One of --layer, --preset and --chime is required",
  );
export type RenderOptions = z.infer<typeof renderOptionsSchema>;

export function parseRenderOptions(args: string[]): RenderOptions {
  const { values } = parseArgs({
    args,
    options: {
      layer: { type: "string", multiple: true },
      frequency: { type: "string" },
      preset: { type: "string" },
      chime: { type: "string" },
      seconds: { type: "string" },
      seed: { type: "string" },
      output: { type: "string" },
    },
  });
  const result = renderOptionsSchema.safeParse(values);
  if (!result.success) {
    throw new TypeError(z.prettifyError(result.error));
  }
  return result.data;
}
