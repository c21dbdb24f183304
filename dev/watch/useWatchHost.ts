import { useEffect, useMemo, useReducer } from "react";
import { v4 as generateId } from "uuid";

import { combineSubscriptions } from "../../src/core/emitter";
import type { Clock } from "../../src/core/platform/Clock";
import type { FakeWatchLink } from "../fakes/FakeWatchLink";
import { WatchHost } from "./WatchHost";

/** Runs a watch while the component is mounted, and renders it again after each event. */
export function useWatchHost(link: FakeWatchLink, clock: Clock): WatchHost {
  const host = useMemo(
    () => new WatchHost({ link, clock, generateId, snapshotStorage: localStorage }),
    [link, clock],
  );
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const cleanUp = combineSubscriptions(
      host.subscribe(requestRender),
      link.onStatusChange(requestRender),
      () => host.stop(),
    );
    host.start();
    return cleanUp;
  }, [host, link]);

  return host;
}
