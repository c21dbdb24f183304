import { z } from "zod";

import { defineEndpoint } from "./endpoint";

export const getHealthEndpoint = defineEndpoint({
  method: "GET",
  path: "/health",
  auth: "none",
  response: z.object({ status: z.literal("ok") }),
});
