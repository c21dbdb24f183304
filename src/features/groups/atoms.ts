import { atom } from "jotai/vanilla";

import { createInjectedAtom } from "../../atoms/serviceAtoms";
import type { GroupServices } from "./services/startGroupServices";

export const groupServicesAtom = createInjectedAtom<GroupServices>("groupServices");

export const groupActionsAtom = atom((get) => get(groupServicesAtom).actions);
