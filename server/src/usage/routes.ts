import { reportUsageEndpoint } from "@hapjang/contracts/api/usage";
import { differenceInHours } from "date-fns/differenceInHours";

import type { ServerContext } from "../context";
import { HttpError } from "../http/HttpError";
import { defineRoute, type Route } from "../http/route";
import { incrementPhoneCount } from "./queries";

/** In every time zone, the current date's UTC midnight is less than two days away. */
const MAX_DATE_DISTANCE_HOURS = 48;

export function createUsageRoutes({ pool, clock }: ServerContext): Route[] {
  return [
    defineRoute(reportUsageEndpoint, async ({ body: { date } }) => {
      if (Math.abs(differenceInHours(new Date(date), clock.now())) >= MAX_DATE_DISTANCE_HOURS) {
        throw new HttpError("invalid_request", `body.date: must be the current date, got ${date}`);
      }
      await incrementPhoneCount(pool, date);
    }),
  ];
}
