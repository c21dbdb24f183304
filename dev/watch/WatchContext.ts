import { createContext } from "react";

import type { WatchButton } from "../../watch/typescript/events";
import { en, type WatchStrings } from "./strings/en";

interface WatchContextValue {
  strings: WatchStrings;
  pressButton: (button: WatchButton) => void;
}

export const WatchContext = createContext<WatchContextValue>({
  strings: en,
  pressButton(button) {
    throw new Error(`Button "${button}" was pressed outside a WatchContext provider`);
  },
});
