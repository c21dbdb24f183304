import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { accountSessionAtom, accountStateAtom } from "../../../atoms/accountAtoms";
import { deviceServicesAtom } from "../../../atoms/deviceAtoms";

/** Opens the Account screen once after the server has ended the session. */
export function useSessionExpiryRedirect(): void {
  const navigation = useNavigation();
  const accountSession = useAtomValue(accountSessionAtom);
  const { expiryNotice } = useAtomValue(accountStateAtom);
  const { reportError } = useAtomValue(deviceServicesAtom);

  useEffect(() => {
    if (expiryNotice === "pending") {
      navigation.navigate("Account");
      accountSession
        .markExpiryNoticeShown()
        .catch((error: unknown) => reportError("Storing the expiry notice failed", error));
    }
  }, [accountSession, expiryNotice, navigation, reportError]);
}
