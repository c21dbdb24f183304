import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { createObservable, type Observable } from "../../observable";

export function observeForeground(): Observable<boolean> {
  const isForeground = createObservable(AppState.currentState === "active");
  AppState.addEventListener("change", (appState) => {
    // iOS reports "inactive" behind a system dialog, and on the way to either other state.
    if (appState !== "inactive") {
      isForeground.setState(appState === "active");
    }
  });
  return isForeground;
}

export function observeNetwork(): Observable<boolean> {
  // The default reachability check polls a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createObservable(true);
  NetInfo.addEventListener(({ isConnected }) => isOnline.setState(isConnected !== false));
  return isOnline;
}
