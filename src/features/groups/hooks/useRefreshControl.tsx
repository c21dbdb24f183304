import { useMutation } from "@tanstack/react-query";
import { RefreshControl } from "react-native";

import { useAppTheme } from "../../../theme/themes";

/** The spinner shows only after a pull, not during the refetches that live events cause. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const { colors } = useAppTheme();
  const { isPending, mutate } = useMutation({ mutationFn: () => refetch() });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={mutate}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
