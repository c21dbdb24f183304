import { z } from "zod";

import { parseWholeNumber } from "../../../core/parseWholeNumber";

/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

/** Returns the schema of a text field that holds a whole number in the given range. */
export function createWholeNumberSchema({ min, max }: NumberRange) {
  return z.string().transform(parseWholeNumber).pipe(z.number().min(min).max(max));
}
