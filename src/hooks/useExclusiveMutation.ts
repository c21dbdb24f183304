import { useMutation, type UseMutationOptions, useQueryClient } from "@tanstack/react-query";
import { useId } from "react";

/**
 * A mutation that ignores calls while it is running. `isPending` updates asynchronously, so
 * disabling a button with it does not stop a double tap.
 */
export function useExclusiveMutation<Input>(options: UseMutationOptions<unknown, Error, Input>) {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });

  function mutateIfIdle(...parameters: Parameters<typeof mutation.mutate>) {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutation.mutate(...parameters);
    }
  }

  return { ...mutation, mutate: mutateIfIdle };
}
