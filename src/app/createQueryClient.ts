import { QueryClient } from "@tanstack/react-query";

/** A request fails at once when offline and is not retried: each screen offers its own retry. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}
