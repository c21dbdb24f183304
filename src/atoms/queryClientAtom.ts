import type { QueryClient } from "@tanstack/react-query";

import { createInjectedAtom } from "./serviceAtoms";

export const queryClientAtom = createInjectedAtom<QueryClient>("queryClient");
