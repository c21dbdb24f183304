import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../atoms/deviceAtoms";
import { snackbarAtom } from "../atoms/snackbarAtom";

/** Returns a function that awaits a storage write. On failure it tells the user and returns `false`. */
export function useTrySave() {
  const { t } = useTranslation();
  const { reportError } = useAtomValue(deviceServicesAtom);
  const showSnackbar = useSetAtom(snackbarAtom);

  return async function trySave(write: Promise<unknown>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      reportError("A storage write failed", error);
      showSnackbar({ message: t("common.saveFailed") });
      return false;
    }
  };
}
