import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { getErrorMessageKey } from "../../../core/api/getErrorMessageKey";
import { useExclusiveMutation } from "../../../hooks/useExclusiveMutation";

/** Returns a mutation that shows `successMessage`, or why `action` failed, in a snackbar. */
export function useAccountAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  successMessage?: string,
) {
  const { t } = useTranslation();
  const { reportError } = useAtomValue(deviceServicesAtom);
  const showSnackbar = useSetAtom(snackbarAtom);

  return useExclusiveMutation({
    mutationFn: action,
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
