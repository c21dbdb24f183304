import type { ServerContext } from "../../../server/src/context";
import { getLastSeededDate, seedGroups } from "./seedGroups";

const REFRESH_INTERVAL_MS = 30_000;

/** Keeps a seeded database up to date past midnight. Returns the function that stops it. */
export function startSeedRefresh(
  context: Pick<ServerContext, "pool" | "clock" | "logger">,
): () => void {
  const timer = setInterval(async () => {
    try {
      if (await getLastSeededDate(context.pool)) {
        await seedGroups(context);
      }
    } catch (error) {
      context.logger.error({ err: error }, "Refreshing the sample groups failed");
    }
  }, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}
