import { getHealthEndpoint } from "@hapjang/contracts/api/health";

import type { ServerContext } from "../context";
import { defineRoute, type Route } from "../http/route";

export function createHealthRoutes({ pool }: ServerContext): Route[] {
  return [
    defineRoute(getHealthEndpoint, async () => {
      await pool.query("SELECT 1");
      return { status: "ok" as const };
    }),
  ];
}
