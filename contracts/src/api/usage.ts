import { z } from "zod";

import { defineEndpoint } from "./endpoint";
import { storableDateSchema } from "./fields";

export const reportUsageEndpoint = defineEndpoint({
  method: "POST",
  path: "/usage",
  auth: "none",
  body: z.strictObject({ date: storableDateSchema }),
});
