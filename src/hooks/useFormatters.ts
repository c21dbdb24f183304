import { useAtomValue } from "jotai";

import { formattersAtom } from "../atoms/preferenceAtoms";

export function useFormatters() {
  return useAtomValue(formattersAtom);
}
