import { useAtomValue } from "jotai";
import { useCallback, useEffect, useState } from "react";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { sessionRepositoryAtom } from "../../../atoms/recordAtoms";
import type { SessionMetrics } from "../../../models/records";

type MetricsState =
  | { status: "loading" }
  | { status: "failed" }
  | { status: "loaded"; metrics: SessionMetrics | null };

/** Reads one session's heart rate from storage. It is too large to load with the records. */
export function useSessionMetrics(sessionId: string) {
  const sessionRepository = useAtomValue(sessionRepositoryAtom);
  const { reportError } = useAtomValue(deviceServicesAtom);
  const [state, setState] = useState<MetricsState>({ status: "loading" });

  const loadMetrics = useCallback(async () => {
    setState({ status: "loading" });
    try {
      setState({ status: "loaded", metrics: await sessionRepository.readMetrics(sessionId) });
    } catch (error) {
      reportError(`Reading the metrics of session ${sessionId} failed`, error);
      setState({ status: "failed" });
    }
  }, [reportError, sessionId, sessionRepository]);

  useEffect(() => {
    void loadMetrics();
  }, [loadMetrics]);

  return { state, loadMetrics };
}
