import { z } from "zod";

import { SAMPLE_NAMES } from "../samples/seedSample";

/** The query parameters of the preview page. */
export const previewOptionsSchema = z.object({
  /** What an empty phone is filled with. */
  sample: z.enum(SAMPLE_NAMES).default("weeks"),
  /** Where the clock starts. */
  now: z.iso.datetime({ offset: true }).optional(),
  storageFault: z.enum(["readsFail", "readsBlock"]).optional(),
});
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;
