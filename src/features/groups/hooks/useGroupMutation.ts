import { useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { useExclusiveMutation } from "../../../hooks/useExclusiveMutation";
import { describeGroupError } from "../services/describeGroupError";
import { ALL_GROUP_DATA_KEY, refreshQueries } from "../services/groupQueries";

/**
 * Refetches group data after `action`, also after a refusal, which often means stale data.
 * A failure is explained through `showError`, or without it in a snackbar.
 */
export function useGroupMutation<Input = void>(
  action: (input: Input) => Promise<void>,
  showError?: (message: string) => void,
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { reportError } = useAtomValue(deviceServicesAtom);
  const showSnackbar = useSetAtom(snackbarAtom);

  return useExclusiveMutation({
    mutationFn: action,
    onError(error) {
      reportError("A group action failed", error);
      const message = describeGroupError(t, error);
      if (showError) {
        showError(message);
      } else {
        showSnackbar({ message });
      }
    },
    onSettled() {
      void refreshQueries(queryClient, ALL_GROUP_DATA_KEY);
    },
  });
}
