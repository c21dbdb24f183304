import { secondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useSyncExternalStore } from "react";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { getRemainingSec, type Meditation } from "../services/playerState";

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Reads the deadline on every update, so that missed updates cause no drift. */
export function useCountdown(meditation: Meditation) {
  const { clock } = useAtomValue(deviceServicesAtom);
  const remainingSec = useSyncExternalStore(subscribeToClock, () =>
    Math.ceil(getRemainingSec(meditation, clock)),
  );
  const paddedSeconds = String(remainingSec % secondsInMinute).padStart(2, "0");
  return {
    /** As on the watch: `60:00` down to `0:00`. */
    remainingTime: `${Math.floor(remainingSec / secondsInMinute)}:${paddedSeconds}`,
    remainingFraction: remainingSec / (meditation.plannedMin * secondsInMinute),
  };
}
