import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { deviceServicesAtom } from "../atoms/deviceAtoms";
import { useObservable } from "./useObservable";

/** Opens the destination of a tapped notification. A tap before the first render waits for it. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useAtomValue(deviceServicesAtom);
  const destination = useObservable(notifications.pendingDestination);

  useEffect(() => {
    if (!destination) {
      return;
    }
    notifications.clearPendingDestination();
    switch (destination.screen) {
      case "GroupDetail":
        navigation.navigate("GroupDetail", { groupId: destination.groupId });
        break;
      case "Account":
        navigation.navigate("Account");
        break;
      default:
        navigation.navigate("Tabs", { screen: destination.screen }, { pop: true });
    }
  }, [destination, navigation, notifications]);
}
