import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { getErrorMessageKey } from "../../../core/api/getErrorMessageKey";

/** Returns a mutation that shows `successMessage`, or why `action` failed, in a snackbar. */
export function useAccountAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  successMessage?: string,
) {
  const { t } = useTranslation();
  const { reportError } = useAtomValue(deviceServicesAtom);
  const showSnackbar = useSetAtom(snackbarAtom);

  return useMutation({
    mutationFn: action,
    // By default, a deletion tapped offline would wait and run unasked after reconnecting.
    networkMode: "always",
    gcTime: 0,
    onSuccess() {
      if (successMessage) {
        showSnackbar({ message: successMessage });
      }
    },
    onError(error) {
      reportError("An account action failed", error);
      showSnackbar({ message: t(getErrorMessageKey(error)) });
    },
  });
}
